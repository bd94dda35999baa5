import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
} from 'redux-persist';
import { changesAccount } from './actions';
import { createCacheStorage } from './cacheStorage';
import { eventsSlice } from './slices/events';
import { linkSlice } from './slices/link';
import { modeRequestSlice } from './slices/modeRequest';
import { offSlice } from './slices/off';
import { pendingWritesSlice } from './slices/pendingWrites';
import { plansSlice } from './slices/plans';
import { sessionSlice } from './slices/session';
import { tagsSlice } from './slices/tags';

const slices = combineSlices(
  sessionSlice,
  linkSlice,
  modeRequestSlice,
  tagsSlice,
  eventsSlice,
  plansSlice,
  offSlice,
  pendingWritesSlice,
);
export type HouseholdState = ReturnType<typeof slices>;

/** Nothing of one account is left for the next. */
const rootReducer: Reducer<HouseholdState> = (state, action) =>
  slices(
    state && changesAccount(action)
      ? { session: state.session, link: state.link }
      : state,
    action,
  );

/** When a cached slice changes shape, raise the version and add its step under that number. */
const CACHE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

const CACHED: (keyof HouseholdState)[] = [
  'session',
  'tags',
  'events',
  'plans',
  'off',
  'pendingWrites',
];

/** redux-persist's types lack `deserialize`, so these are spread in. */
const SLICES_AS_THEY_ARE = { serialize: false, deserialize: false };

export const createCachedReducer = () =>
  persistReducer(
    {
      key: 'household',
      storage: createCacheStorage([...CACHED, '_persist']),
      ...SLICES_AS_THEY_ARE,
      whitelist: CACHED,
      version: CACHE_VERSION,
      migrate: createMigrate(MIGRATIONS),
      // By default a slow disk starts the app empty, and the cache is overwritten.
      timeout: 0,
    },
    rootReducer,
  );
