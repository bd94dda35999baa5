import type { FloorPlan } from '@sensor-alert/contract';
import { toFailure } from '../../api';
import { withoutTags } from '../placements';
import { findById } from '../sameContent';
import { versionsOwned, type PlanDraft } from '../slices/pendingWrites';
import { planReceived } from '../slices/plans';
import type { Thunk } from '../types';

const fingerprint = ({ name, shapes, placements }: PlanDraft) =>
  JSON.stringify([
    name,
    shapes.map(({ id, kind, x1, y1, x2, y2 }) => [id, kind, x1, y1, x2, y2]),
    placements.map(({ tagId, x, y }) => [tagId, x, y]).sort(),
  ]);

/** Resolves with the server's copy: the draft as stored, or the one that it clashed with. */
const offerDraft =
  (planId: string, draft: PlanDraft): Thunk<[FloorPlan, 'stored' | 'clash']> =>
  async (dispatch, _getState, { api }) => {
    try {
      return [await api.plans.save(planId, draft), 'stored'];
    } catch (error) {
      const { status, problem } = toFailure(error);
      if (status !== 404 && status !== 409) {
        throw error;
      }
      // A tag that was removed meanwhile must not cost the drawing.
      const tags = await api.tags.list();
      const placeable = withoutTags(draft, tagId => !findById(tags, tagId));
      if (placeable !== draft) {
        return dispatch(offerDraft(planId, placeable));
      }
      const theirs =
        status === 409 &&
        (problem?.plan ?? findById(await api.plans.list(), planId));
      if (!theirs) {
        throw error;
      }
      // A save whose answer was lost meets itself when it is sent again.
      const isMine = fingerprint(theirs) === fingerprint(draft);
      return [theirs, isMine ? 'stored' : 'clash'];
    }
  };

/** Resolves with whether the draft is now the server's copy. */
export const sendPlan =
  (planId: string, draft: PlanDraft): Thunk<boolean> =>
  async (dispatch, getState, { lanes }) => {
    const own = getState().pendingWrites.ownVersions[planId];
    const followsOwnSave =
      own && own.from <= draft.version && draft.version < own.to;
    const version = followsOwnSave ? own.to : draft.version;

    const [plan, result] = await dispatch(
      offerDraft(planId, { ...draft, version }),
    );
    if (findById(getState().plans.items, planId)) {
      lanes.plans.outdate();
      dispatch(planReceived(plan));
    }
    if (result === 'stored') {
      dispatch(versionsOwned({ planId, from: version, to: plan.version }));
    }
    return result === 'stored';
  };
