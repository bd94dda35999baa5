import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScreenFrame } from '../../components/common';
import { FactList } from '../../components/tags/FactList';
import { TagActions } from '../../components/tags/TagActions';
import { tagFacts } from '../../components/tags/tagFacts';
import { TagMissing } from '../../components/tags/TagMissing';
import { TagSummary } from '../../components/tags/TagSummary';
import { useTagPhoto } from '../../components/tags/useTagPhoto';
import { useTagRefresh } from '../../components/tags/useTagRefresh';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import {
  refreshTags,
  selectTag,
  useHouseholdDispatch,
  useHouseholdState,
} from '../../store';

export function TagDetailScreen({ route }: ScreenProps<'TagDetail'>) {
  const { tagId } = route.params;
  const dispatch = useHouseholdDispatch();
  const tag = useHouseholdState(state => selectTag(state, tagId));
  const photoUri = useTagPhoto(tagId);
  const refreshControl = useTagRefresh();
  const today = useToday();

  // A heartbeat makes no event, so the stream does not bring last-seen, battery or signal.
  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshTags());
    }, [dispatch]),
  );

  if (!tag) {
    return <TagMissing />;
  }
  return (
    // A tapped notification changes the tag here, and an open dialog must not pass to the new one.
    <ScreenFrame key={tagId} refreshControl={refreshControl}>
      <TagSummary tag={tag} photoUri={photoUri} />
      <FactList facts={tagFacts(tag, today)} />
      <TagActions tag={tag} hasPhoto={photoUri !== null} />
    </ScreenFrame>
  );
}
