import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@sensor-alert/contract';
import { pageOrigin } from '../../services/deviceInfo';
import {
  changesReceived,
  householdRefreshed,
  pingReceived,
  sessionEnded,
  sessionStarted,
  type SessionEnd,
} from '../actions';

interface SessionState {
  serverUrl: string;
  user: User | null;
  endedBy: SessionEnd | null;
  /** How many unsent edits went with the last session. */
  lostEdits: number;
  /** When the server last sent news, or word that there was none. */
  updatedAt: string | null;
}

const initialState: SessionState = {
  serverUrl: pageOrigin ?? 'http://localhost:8080',
  user: null,
  endedBy: null,
  lostEdits: 0,
  updatedAt: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen(state, { payload }: PayloadAction<string>) {
      if (!state.user) {
        state.serverUrl = payload;
      }
    },
    userReceived(state, { payload }: PayloadAction<User>) {
      if (
        state.user?.id === payload.id &&
        payload.modeVersion >= state.user.modeVersion
      ) {
        state.user = payload;
      }
    },
    /** Also takes a lower version, as from a server restored from a backup. */
    userRestated(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) {
        state.user = payload;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_, { payload: { serverUrl, user } }) => ({
        ...initialState,
        serverUrl,
        user,
      }))
      .addCase(sessionEnded, ({ serverUrl }, { payload }) => ({
        ...initialState,
        serverUrl,
        endedBy: payload.by,
        lostEdits: payload.lostEdits,
      }))
      .addMatcher(
        isAnyOf(changesReceived, pingReceived, householdRefreshed),
        (state, { meta }) => {
          state.updatedAt = meta.at;
        },
      ),
});

export const { serverChosen, userReceived, userRestated } =
  sessionSlice.actions;
