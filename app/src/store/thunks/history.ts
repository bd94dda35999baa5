import type { EventPage, OffRecap } from '@sensor-alert/contract';
import type { EventQuery } from '../../api';
import { highestSeq } from '../../utils/eventOrder';
import type { Thunk } from '../types';

/** `seqBefore` is the newest cached event at the time of asking: later ones may be missing from the page. */
export const fetchEventPage =
  (query: EventQuery): Thunk<EventPage & { seqBefore: number }> =>
  async (_dispatch, getState, { api }) => {
    const seqBefore = highestSeq(getState().events);
    return { ...(await api.events.page(query)), seqBefore };
  };

export const fetchOffRecap =
  (periodId: string): Thunk<OffRecap> =>
  (_dispatch, _getState, { api }) =>
    api.account.offRecap(periodId);
