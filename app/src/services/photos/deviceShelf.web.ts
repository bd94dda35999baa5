import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoShelf } from './PhotoShelf';

const table = createStore('sensor-alert.photos', 'photos');

/** Data URIs in IndexedDB, under [account, tag]. */
export const shelfOf = (accountId: string): PhotoShelf => ({
  find: async tagId => (await get<string>([accountId, tagId], table)) ?? null,
  put: (tagId, pickedUri) => set([accountId, tagId], pickedUri, table),
  remove: tagId => del([accountId, tagId], table),

  async keepOnly(tagIds) {
    const orphans = (await keys<[string, string]>(table)).filter(
      ([owner, tagId]) => owner === accountId && !tagIds.includes(tagId),
    );
    await delMany(orphans, table);
  },
});
