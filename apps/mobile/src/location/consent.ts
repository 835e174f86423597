import type { StoreApi } from 'zustand/vanilla';
import { isMyPhoneLost } from '../circles/circle';
import type { CircleList } from '../circles/circle-list';
import type { Base } from '../core/base';

export interface ConsentState {
  /** When the latest pause ends or ended. */
  pausedUntil: number;
  /** Its owner has ended that pause, whatever the clock says. */
  isResumed?: boolean;
  /** An SOS or crash alert of this phone's own is open. */
  isEmergency: boolean;
}

export interface Consent {
  store: StoreApi<ConsentState>;
  /**
   * The one check of whether a position taken at `takenTs` (by default now) may leave the phone for
   * this circle. Whatever sends a point, a place, an address or a trip asks it first.
   */
  mayShare(circleId: string, takenTs?: number): boolean;
  /** Whether that position is one that only lost mode lets out. */
  isFromPause(takenTs: number): boolean;
}

export function createConsent({ clock, stores }: Base, circles: CircleList): Consent {
  const store = stores.saved<ConsentState>('consent', { pausedUntil: 0, isEmergency: false });

  function isFromPause(takenTs: number): boolean {
    return Math.min(takenTs, clock.now()) < store.getState().pausedUntil;
  }

  return {
    store,
    isFromPause,

    mayShare(circleId, takenTs = clock.now()) {
      const circle = circles.find(circleId);
      return circle !== undefined && (isMyPhoneLost(circle) || !isFromPause(takenTs));
    },
  };
}
