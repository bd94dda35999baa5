import { useEffect, useMemo, useState } from 'react';
import { shelfOf } from '../../services/photos/deviceShelf';
import { useHouseholdState } from '../../store';

const watchers = new Set<(changedTagId: string) => void>();

export function useShelf() {
  const accountId = useHouseholdState(state => state.session.user?.id);
  return useMemo(() => (accountId ? shelfOf(accountId) : null), [accountId]);
}

/** The URI of the tag's photo, or null. It follows a change made on any screen. */
export function useTagPhoto(tagId: string) {
  const shelf = useShelf();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    async function watcher(changedTagId: string) {
      if (changedTagId === tagId) {
        const found = await shelf?.find(tagId).catch(() => null);
        if (watchers.has(watcher)) {
          setUri(found ?? null);
        }
      }
    }
    watchers.add(watcher);
    void watcher(tagId);
    return () => {
      watchers.delete(watcher);
    };
  }, [shelf, tagId]);

  return uri;
}

/** Gives a function that stores a picked photo for the tag, or with null deletes its photo. */
export function usePhotoChange(tagId: string) {
  const shelf = useShelf();
  return async (pickedUri: string | null) => {
    await (pickedUri ? shelf?.put(tagId, pickedUri) : shelf?.remove(tagId));
    watchers.forEach(watcher => watcher(tagId));
  };
}
