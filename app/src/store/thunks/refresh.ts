import type { OffRecap } from '@sensor-alert/contract';
import { highestSeq } from '../../utils/eventOrder';
import { householdRefreshed, syncFailed } from '../actions';
import { findById } from '../sameContent';
import { CACHED_EVENTS, eventsListed } from '../slices/events';
import { isUnseen, offPeriodsListed } from '../slices/off';
import { plansListed } from '../slices/plans';
import { userReceived, userRestated } from '../slices/session';
import { tagsListed } from '../slices/tags';
import type { Thunk } from '../types';
import { replayWrites } from './replay';

/** A refresh never rejects. It resolves with whether it worked; one that failed is tried again later. */
const refresh =
  (fetchAndStore: Thunk) =>
  (): Thunk<boolean> =>
  async (dispatch, getState) => {
    if (!getState().session.user) {
      return false;
    }
    try {
      await dispatch(fetchAndStore);
      return true;
    } catch {
      dispatch(syncFailed());
      return false;
    }
  };

const refreshUser = refresh(async (dispatch, getState, { api }) => {
  const heldVersion = () => getState().session.user?.modeVersion;
  const before = heldVersion();
  const user = await api.account.me();
  dispatch(heldVersion() === before ? userRestated(user) : userReceived(user));
});

/** With their events, since history comes and goes with a tag. */
export const refreshTags = refresh((dispatch, getState, { api, lanes }) =>
  lanes.tags.run(async isOutdated => {
    const before = getState();
    const [tags, { events }] = await Promise.all([
      api.tags.list(),
      api.events.page({ limit: CACHED_EVENTS }),
    ]);
    if (!isOutdated()) {
      dispatch(tagsListed({ tags, heldBefore: before.tags.items }));
      dispatch(eventsListed({ events, seqBefore: highestSeq(before.events) }));
    }
  }),
);

export const refreshPlans = refresh((dispatch, _getState, { api, lanes }) =>
  lanes.plans.run(async isOutdated => {
    const plans = await api.plans.list();
    if (!isOutdated()) {
      dispatch(plansListed(plans));
    }
  }),
);

export const refreshOffPeriods = refresh((dispatch, getState, { api, lanes }) =>
  lanes.off.run(async isOutdated => {
    const periods = await api.account.offPeriods();
    const { recaps: held, seenThrough } = getState().off;
    const recaps: OffRecap[] = [];
    for (const period of periods.filter(each => isUnseen(each, seenThrough))) {
      const known = findById(held, period.id);
      recaps.push(
        known?.eventCount === period.eventCount
          ? known
          : await api.account.offRecap(period.id),
      );
    }
    if (!isOutdated()) {
      const cachedEvents = getState().events;
      dispatch(offPeriodsListed({ periods, recaps, cachedEvents }));
    }
  }),
);

/** Fetches everything, and sends the queued writes. */
export const refreshHousehold = (): Thunk<boolean> => async dispatch => {
  const [, ...results] = await Promise.all([
    dispatch(replayWrites()),
    ...[refreshUser, refreshTags, refreshPlans, refreshOffPeriods].map(part =>
      dispatch(part()),
    ),
  ]);
  const isComplete = results.every(Boolean);
  if (isComplete) {
    dispatch(householdRefreshed());
  }
  return isComplete;
};
