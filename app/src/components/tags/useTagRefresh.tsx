import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { refreshTags, useHouseholdDispatch } from '../../store';
import { usePalette } from '../../theme';
import { showToast } from '../common';

/** The `refreshControl` of a screen that shows tags. */
export function useTagRefresh() {
  const dispatch = useHouseholdDispatch();
  const palette = usePalette();
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    if (!(await dispatch(refreshTags()))) {
      showToast('error', 'Could not refresh', 'Check the connection');
    }
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette.action.text}
      colors={[palette.action.text]}
      progressBackgroundColor={palette.card}
    />
  );
}
