import { DAY_MS } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import type { DueArrival, PlaceEvent } from './place-records';

const FOLLOW_UP_WITHIN_MS = DAY_MS / 2;

export interface Late extends DueArrival {
  /** As far as this phone knows, the member has still not arrived. */
  isOpen: boolean;
}

/** The late alerts that this phone has had. */
export interface LateList {
  storeOf(circleId: string): StoreApi<{ lates: Late[] }>;
  /** The one that a member's arrival or leave bears on. */
  concerning(circleId: string, memberId: string, event: PlaceEvent): Late | undefined;
}

export function createLateList({ stores }: Core): LateList {
  const storeOf = stores.perCircle<{ lates: Late[] }>('late-alerts', { lates: [] });
  return {
    storeOf,
    concerning(circleId, memberId, { placeId, ts }) {
      const { lates } = storeOf(circleId).getState();
      return lates
        .filter((late) => late.placeId === placeId && late.memberId === memberId)
        .find(({ dueTs }) => Math.abs(ts - dueTs) <= FOLLOW_UP_WITHIN_MS);
    },
  };
}
