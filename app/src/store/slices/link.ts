import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionStarted } from '../actions';

type LinkState = 'connecting' | 'connected' | 'lost';

const initialState = {
  state: 'connecting' as LinkState,
  /** Stays true through the retries, until the link is back. */
  interrupted: false,
  networkUp: true,
};

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    linkChanged(link, { payload }: PayloadAction<LinkState>) {
      link.state = payload;
      if (payload !== 'connecting') {
        link.interrupted = payload === 'lost';
      }
    },
    networkChanged(link, { payload }: PayloadAction<boolean>) {
      link.networkUp = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, ({ networkUp }) => ({
      ...initialState,
      networkUp,
    })),
});

export const { linkChanged, networkChanged } = linkSlice.actions;
