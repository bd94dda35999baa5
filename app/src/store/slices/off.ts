import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OffPeriod, OffRecap, TagEvent } from '@sensor-alert/contract';
import { changesReceived, sessionStarted } from '../actions';

interface OffState {
  /** Newest first. */
  periods: OffPeriod[];
  /** The ended periods that this phone has not dismissed, newest first. */
  recaps: OffRecap[];
  /** Periods that ended up to here were dismissed, or came before sign-in. */
  seenThrough: string;
}

const initialState: OffState = { periods: [], recaps: [], seenThrough: '' };

export const isUnseen = ({ endedAt }: OffPeriod, seenThrough: string) =>
  endedAt !== null && endedAt > seenThrough;

/** Keeps the running period's count live, however many events the cache has let go. */
function countOn({ periods }: OffState, events: TagEvent[]) {
  const running = periods.find(({ endedAt }) => endedAt === null);
  if (running) {
    const uncounted = events
      .filter(({ alertMode }) => alertMode === 'OFF')
      .map(({ seq }) => seq)
      .filter(seq => seq > running.countedThroughSeq);
    running.eventCount += uncounted.length;
    running.countedThroughSeq = Math.max(
      running.countedThroughSeq,
      ...uncounted,
    );
  }
}

export const offSlice = createSlice({
  name: 'off',
  initialState,
  reducers: {
    offPeriodsListed(
      state,
      {
        payload,
      }: PayloadAction<{
        periods: OffPeriod[];
        recaps: OffRecap[];
        cachedEvents: TagEvent[];
      }>,
    ) {
      state.periods = payload.periods.map(period => ({ ...period }));
      state.recaps = payload.recaps.filter(recap =>
        isUnseen(recap, state.seenThrough),
      );
      countOn(state, payload.cachedEvents);
    },
    recapDismissed(state) {
      state.seenThrough = state.recaps[0]?.endedAt ?? state.seenThrough;
      state.recaps = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.seenThrough = payload.signedInAt;
      })
      .addCase(changesReceived, (state, { payload }) =>
        countOn(state, payload.events),
      ),
});

export const { offPeriodsListed, recapDismissed } = offSlice.actions;
