import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ModeChange } from '@sensor-alert/contract';

/** The latest mode asked for on this phone that the server has not answered. */
export const modeRequestSlice = createSlice({
  name: 'modeRequest',
  initialState: null as ModeChange | null,
  reducers: {
    modeRequested: (_, { payload }: PayloadAction<ModeChange>) => payload,
    modeAnswered: () => null,
  },
});

export const { modeRequested, modeAnswered } = modeRequestSlice.actions;
