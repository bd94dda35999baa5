import type { Tag } from '@sensor-alert/contract';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { PhotoShelf } from '../../services/photos/PhotoShelf';
import {
  useHouseholdDispatch,
  useHouseholdState,
  type Thunk,
} from '../../store';
import { useShelf } from './useTagPhoto';

const idsOf = (tags: Tag[]) => tags.map(({ id }) => id);

const sweep =
  (shelf: PhotoShelf, cachedIds: string[]): Thunk =>
  async (_dispatch, _getState, { api }) => {
    const suspects = (await shelf.tagIds()).filter(
      id => !cachedIds.includes(id),
    );
    if (suspects.length > 0) {
      // The cache may be behind, and a deleted photo cannot be fetched again.
      const ownedIds = idsOf(await api.tags.list());
      await Promise.all(
        suspects.filter(id => !ownedIds.includes(id)).map(shelf.remove),
      );
    }
  };

/** Deletes the photos of tags that have left the account, as by another phone. */
export function useOrphanPhotoSweep() {
  const dispatch = useHouseholdDispatch();
  const shelf = useShelf();
  const cachedIds = useHouseholdState(
    state => idsOf(state.tags.items),
    shallowEqual,
  );

  useEffect(() => {
    if (shelf) {
      // What cannot be deleted now goes with the next sweep.
      dispatch(sweep(shelf, cachedIds)).catch(() => {});
    }
  }, [dispatch, shelf, cachedIds]);
}
