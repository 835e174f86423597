import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import type { Retention } from '../location/retention';
import { PLACE_EVENT_RECORD } from './place-records';
import type { Places } from './places';
import { stayFrom, type Arrivals, type Stay } from './stay';

/** Who is at which place. */
export interface Visits {
  /** By member id. */
  storeOf(circleId: string): StoreApi<Record<string, Arrivals | undefined>>;
  stayOf(circleId: string, memberId: string): Stay | undefined;
}

export function createVisits(core: Core, places: Places, retention: Retention): Visits {
  const { stores, records, positions } = core;
  const storeOf = stores.perCircle<Record<string, Arrivals | undefined>>('visits', {});
  const arrivalsOf = (circleId: string, memberId: string): Arrivals =>
    storeOf(circleId).getState()[memberId] ?? {};

  records.on(PLACE_EVENT_RECORD, ({ circleId, senderId, ts: storedTs, body }) => {
    const arrivedTs = body.type === 'arrive' ? Math.min(body.ts, storedTs) : undefined;
    const arrivals = { ...arrivalsOf(circleId, senderId), [body.placeId]: arrivedTs };
    storeOf(circleId).setState({ [senderId]: arrivals });
  });

  retention.onDelete((circleId, beforeTs) => {
    for (const [memberId, arrivals = {}] of Object.entries(storeOf(circleId).getState())) {
      const kept = Object.entries(arrivals).filter(([, ts = 0]) => ts >= beforeTs);
      storeOf(circleId).setState({ [memberId]: kept[0] && Object.fromEntries(kept) });
    }
  });

  return {
    storeOf,
    stayOf(circleId, memberId) {
      const pin = positions.latest(circleId, memberId);
      return pin && stayFrom(places.list(circleId), arrivalsOf(circleId, memberId), pin);
    },
  };
}
