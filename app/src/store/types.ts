import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Api } from '../api';
import type { Lane } from './lane';
import type { HouseholdState } from './reducer';
import type { Vault } from './vault';

export interface ThunkTools {
  api: Api;
  vault: Vault;
  lanes: Record<'mode' | 'tags' | 'plans' | 'off' | 'writes', Lane>;
  /** Resolves once the cache is on disk. */
  flush(): Promise<void>;
}

export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  HouseholdState,
  ThunkTools,
  UnknownAction
>;

export type HouseholdDispatch = ThunkDispatch<
  HouseholdState,
  ThunkTools,
  UnknownAction
>;
