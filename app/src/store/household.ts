import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createApi } from '../api';
import { watchNetwork } from '../services/network';
import { householdRestored } from './actions';
import { createLane } from './lane';
import { createCachedReducer } from './reducer';
import { networkChanged } from './slices/link';
import { matchSessionToVault, sessionExpired } from './thunks/session';
import type { ThunkTools } from './types';
import { createUpkeep } from './upkeep';
import { createVault } from './vault';

/** All that the app knows and can do, with or without screens. */
export function createHousehold() {
  const vault = createVault();
  const tools: ThunkTools = {
    vault,
    api: createApi({
      current: vault.current,
      onRejected: (): Promise<void> => store.dispatch(sessionExpired()),
    }),
    lanes: {
      mode: createLane(),
      tags: createLane(),
      plans: createLane(),
      off: createLane(),
      writes: createLane(),
    },
    flush: (): Promise<void> => cache.flush(),
  };

  const upkeep = createUpkeep(tools);
  const reducer = createCachedReducer();
  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        // Both walk every plan's shapes at each action.
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(upkeep.middleware),
  });

  let onCacheRead: () => void;
  const cacheRead = new Promise<void>(resolve => (onCacheRead = resolve));
  const cache = persistStore(store, null, () => onCacheRead());
  const stopWatchingNetwork = watchNetwork(isUp =>
    store.dispatch(networkChanged(isUp)),
  );

  async function restore() {
    // An unreadable keychain ends in Sign in, not in an app that never starts.
    await Promise.allSettled([cacheRead, vault.load()]);
    await store.dispatch(matchSessionToVault()).catch(() => {});
    store.dispatch(householdRestored());
  }

  return {
    store,
    api: tools.api,
    flush: tools.flush,
    /** Resolves once the cache and the token have been read. */
    restored: restore(),
    sessionToken: () => vault.current()?.token ?? null,
    /** Stops all that it does by itself, as the end of the process would. */
    close() {
      stopWatchingNetwork();
      upkeep.clearListeners();
      cache.pause();
    },
  };
}

export type Household = ReturnType<typeof createHousehold>;

let shared: Household | undefined;

/** The one that the screens and the background task share. */
export const household = () => (shared ??= createHousehold());
