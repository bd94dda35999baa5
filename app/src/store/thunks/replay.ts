import { isRefusal, toFailure, type RequestFailure } from '../../api';
import { syncFailed } from '../actions';
import { findById } from '../sameContent';
import { isHeldByConflict } from '../selectors';
import {
  conflictFound,
  writeRefused,
  writeStored,
  type PendingWrite,
} from '../slices/pendingWrites';
import { tagReceived } from '../slices/tags';
import type { Thunk } from '../types';
import { sendPlan } from './sendPlan';

function describeRefusal(write: PendingWrite, failure: RequestFailure) {
  const [edit, gone] =
    write.op === 'renameTag'
      ? [`The name “${write.payload.name}”`, 'The tag was removed']
      : [`The plan “${write.payload.draft.name}”`, 'It was deleted'];
  const reason = failure.status === 404 ? gone : failure.message;
  return `${edit} was not saved. ${reason}.`;
}

const sendWrite =
  (write: PendingWrite): Thunk =>
  async (dispatch, getState, { api }) => {
    if (write.op === 'savePlan') {
      const { planId, draft } = write.payload;
      const isStored = await dispatch(sendPlan(planId, draft));
      dispatch(isStored ? writeStored(write.id) : conflictFound(write.id));
      return;
    }
    const tag = await api.tags.rename(write.payload.tagId, write.payload.name);
    if (findById(getState().tags.items, tag.id)) {
      dispatch(tagReceived(tag));
    }
    dispatch(writeStored(write.id));
  };

/** Sends the queue in order, and stops at the first write that may yet succeed later. */
export const replayWrites =
  (): Thunk =>
  (dispatch, getState, { lanes, flush }) =>
    lanes.writes.run(async () => {
      while (getState().link.networkUp) {
        const { queue } = getState().pendingWrites;
        const write = queue.find(each => !isHeldByConflict(queue, each));
        if (!write) {
          return;
        }
        try {
          await dispatch(sendWrite(write));
        } catch (error) {
          const failure = toFailure(error);
          if (!isRefusal(failure)) {
            dispatch(syncFailed());
            return;
          }
          const message = describeRefusal(write, failure);
          dispatch(writeRefused({ id: write.id, message }));
        }
        await flush();
      }
    });
