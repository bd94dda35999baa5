import type { OffPeriod, TagEvent } from '@sensor-alert/contract';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  fetchEventPage,
  selectIsOffline,
  useHouseholdDispatch,
  useHouseholdState,
} from '../store';
import { mergeEvents } from '../utils/eventOrder';

interface EventFilter {
  tagId?: string;
  /** ISO 8601. Keep it stable between renders: a new value starts from the first page. */
  since?: string;
  offPeriod?: OffPeriod;
}

interface Loaded {
  events: TagEvent[];
  nextCursor: string | null;
  seqBefore: number;
}

export interface EventPages {
  events: TagEvent[];
  state: 'loading' | 'ready' | 'failed';
  hasMore: boolean;
  loadMore(): void;
}

const isInRange = (event: TagEvent, { tagId, since }: EventFilter) =>
  (!tagId || event.tagId === tagId) && (!since || event.occurredAt >= since);

/** A new event belongs to the period that is running, however old its reading. */
const isLiveMatch = (event: TagEvent, { offPeriod, ...range }: EventFilter) =>
  isInRange(event, range) &&
  (!offPeriod || (event.alertMode === 'OFF' && !offPeriod.endedAt));

/** A cached event does not name its period, so its time has to tell. */
const isCachedMatch = (event: TagEvent, { offPeriod, ...range }: EventFilter) =>
  isInRange(event, range) &&
  (!offPeriod ||
    (event.alertMode === 'OFF' &&
      event.occurredAt >= offPeriod.startedAt &&
      event.occurredAt <= (offPeriod.endedAt ?? event.occurredAt)));

/** The server's history page by page, with live events on top. Offline, what the cache has. */
export function useEventPages({
  tagId,
  since,
  offPeriod,
}: EventFilter): EventPages {
  const dispatch = useHouseholdDispatch();
  const cached = useHouseholdState(state => state.events);
  const isOffline = useHouseholdState(selectIsOffline);
  const [loaded, setLoaded] = useState<Loaded | null>(null);
  const [state, setState] = useState<EventPages['state']>('loading');
  const latestRequest = useRef(0);
  const periodId = offPeriod?.id;

  const loadAfter = useCallback(
    async (earlier: Loaded | null) => {
      const request = ++latestRequest.current;
      setLoaded(earlier);
      setState('loading');
      const cursor = earlier?.nextCursor ?? undefined;
      const page = await dispatch(
        fetchEventPage({ tagId, since, offPeriod: periodId, cursor }),
      ).catch(() => null);
      if (request !== latestRequest.current) {
        return;
      }
      setState(page ? 'ready' : 'failed');
      if (page) {
        setLoaded({
          events: [...(earlier?.events ?? []), ...page.events],
          nextCursor: page.nextCursor,
          seqBefore: (earlier ?? page).seqBefore,
        });
      }
    },
    [dispatch, tagId, since, periodId],
  );

  useEffect(() => {
    void loadAfter(null);
  }, [loadAfter]);

  const wasOffline = useRef(isOffline);
  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      void loadAfter(null);
    }
    wasOffline.current = isOffline;
  }, [isOffline, loadAfter]);

  // Live events are copied in as they come, since the cache lets them go again.
  useEffect(() => {
    setLoaded(held => {
      const live = cached.filter(
        event =>
          held &&
          event.seq > held.seqBefore &&
          isLiveMatch(event, { tagId, since, offPeriod }),
      );
      return held && live.length > 0
        ? { ...held, events: mergeEvents(live, held.events) }
        : held;
    });
  }, [cached, state, tagId, since, offPeriod]);

  const events = useMemo(() => {
    if (loaded) {
      return mergeEvents(loaded.events);
    }
    return state === 'failed' || isOffline
      ? cached.filter(event =>
          isCachedMatch(event, { tagId, since, offPeriod }),
        )
      : [];
  }, [loaded, state, isOffline, cached, tagId, since, offPeriod]);

  return {
    events,
    state,
    hasMore: Boolean(loaded?.nextCursor),
    loadMore: () => loadAfter(loaded),
  };
}
