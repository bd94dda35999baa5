import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { PlanSave } from '@sensor-alert/contract';
import { planDeleted, tagRemoved } from '../actions';
import { describeRefusal } from '../refusalWords';
import { plansListed } from './plans';

export type PlanDraft = Required<PlanSave>;

type Edit =
  | { op: 'renameTag'; payload: { tagId: string; name: string } }
  | { op: 'savePlan'; payload: { planId: string; draft: PlanDraft } };

export type PendingWrite = Edit & {
  id: string;
  createdAt: string;
  /** A save that met a newer copy. It waits for the user's choice while the rest goes on. */
  inConflict?: boolean;
};

interface PendingWritesState {
  queue: PendingWrite[];
  /** Per plan, a run of versions that this phone may save over without asking. */
  ownVersions: Record<string, { from: number; to: number }>;
  /** Edits that the server refused for good, until the user has read them. */
  refusals: { id: string; message: string }[];
}

const initialState: PendingWritesState = {
  queue: [],
  ownVersions: {},
  refusals: [],
};

export const savesPlan = (write: PendingWrite, planId: string) =>
  write.op === 'savePlan' && write.payload.planId === planId;

function drop(
  state: PendingWritesState,
  isDone: (write: PendingWrite) => boolean,
) {
  state.queue = state.queue.filter(write => !isDone(write));
}

export const pendingWritesSlice = createSlice({
  name: 'pendingWrites',
  initialState,
  reducers: {
    writeQueued: {
      prepare: (edit: Edit) => ({
        payload: { ...edit, id: nanoid(), createdAt: new Date().toISOString() },
      }),
      reducer(state, { payload }: PayloadAction<PendingWrite>) {
        state.queue.push(payload);
      },
    },
    writeStored(state, { payload }: PayloadAction<string>) {
      drop(state, ({ id }) => id === payload);
    },
    writeRefused(
      state,
      { payload }: PayloadAction<{ id: string; message: string }>,
    ) {
      // An edit that was withdrawn meanwhile needs no report.
      if (state.queue.some(({ id }) => id === payload.id)) {
        drop(state, ({ id }) => id === payload.id);
        state.refusals.push(payload);
      }
    },
    refusalsRead(state) {
      state.refusals = [];
    },
    versionsOwned(
      { ownVersions },
      { payload }: PayloadAction<{ planId: string; from: number; to: number }>,
    ) {
      const { planId, from, to } = payload;
      const run = ownVersions[planId];
      const continuesRun = run && run.from <= from && from <= run.to;
      ownVersions[planId] = { from: continuesRun ? run.from : from, to };
    },
    conflictFound({ queue }, { payload }: PayloadAction<string>) {
      const write = queue.find(({ id }) => id === payload);
      if (write) {
        write.inConflict = true;
      }
    },
    /** The latest save goes again, as an edit of the server's version. */
    myPlanKept(
      state,
      { payload }: PayloadAction<{ planId: string; version: number }>,
    ) {
      const saves = state.queue.filter(write =>
        savesPlan(write, payload.planId),
      );
      const latest = saves.pop();
      drop(state, write => saves.includes(write));
      if (latest?.op === 'savePlan') {
        latest.inConflict = false;
        latest.payload.draft.version = payload.version;
      }
    },
    serverPlanKept(state, { payload: planId }: PayloadAction<string>) {
      drop(state, write => savesPlan(write, planId));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(planDeleted, (state, { payload: planId }) => {
        drop(state, write => savesPlan(write, planId));
        delete state.ownVersions[planId];
      })
      // No screen is left on which to settle a conflict over a plan that is gone.
      .addCase(plansListed, (state, { payload: plans }) => {
        for (const write of state.queue) {
          if (
            write.op === 'savePlan' &&
            write.inConflict &&
            !plans.some(({ id }) => id === write.payload.planId)
          ) {
            const { planId } = write.payload;
            drop(state, each => savesPlan(each, planId));
            state.refusals.push({
              id: write.id,
              message: describeRefusal(write),
            });
          }
        }
      })
      .addCase(tagRemoved, (state, { payload: tagId }) =>
        drop(
          state,
          write => write.op === 'renameTag' && write.payload.tagId === tagId,
        ),
      ),
});

export const {
  conflictFound,
  myPlanKept,
  refusalsRead,
  serverPlanKept,
  versionsOwned,
  writeQueued,
  writeRefused,
  writeStored,
} = pendingWritesSlice.actions;
