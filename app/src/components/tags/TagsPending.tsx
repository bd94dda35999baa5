import { useEffect, useState } from 'react';
import { refreshTags, useHouseholdDispatch } from '../../store';
import { EmptyNotice, Waiting } from '../common';

/** Stands in until the first list arrives, so that "not loaded" never reads as "no tags". */
export function TagsPending() {
  const dispatch = useHouseholdDispatch();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      void dispatch(refreshTags()).then(didLoad => setFailed(!didLoad));
    }
  }, [dispatch, hasFailed]);

  return hasFailed ? (
    <EmptyNotice
      icon="cloud-off"
      title="Could not load your tags"
      action={{ label: 'Try again', onPress: () => setFailed(false) }}
    />
  ) : (
    <Waiting />
  );
}
