import { shallowEqual } from 'react-redux';
import { selectTags, useHouseholdState } from '../store';

/** By tag ID. Changes with a name, not with a status. */
export function useTagNames(): Record<string, string> {
  return useHouseholdState(
    state =>
      Object.fromEntries(selectTags(state).map(tag => [tag.id, tag.name])),
    shallowEqual,
  );
}
