import { SECOND_MS } from '@homeport/shared';
import { nameOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import type { FindOwnSpot } from './own-spot';
import { requireCompany, requireLocation, requireUnpaused } from './preconditions';
import type { Request } from './request';
import type { RequestLog } from './request-log';
import type { RequestKind, Spot } from './request-records';

const PICKUP_PATIENCE_MS = SECOND_MS;

/** Pick me up, On my way and Walk with me. Those that begin one give its id. */
export interface Journeys {
  /** It goes out even if the phone cannot yet tell where it is: its live points follow. */
  askForPickup(circleId: string): Promise<string>;
  acceptPickup(circleId: string, requestId: string): void;
  /** The driver has set off. */
  setOff(circleId: string, requestId: string): void;
  /** Replaces any earlier one, since a person is headed to one place at a time. */
  headTo(circleId: string, kind: 'onmyway' | 'walk', destination: Spot): string;
  arrive(circleId: string, requestId: string): void;
}

export function createJourneys(core: Core, log: RequestLog, findOwnSpot: FindOwnSpot): Journeys {
  const { clock, circles } = core;

  function ownOfKind(circleId: string, ...kinds: RequestKind[]): Request | undefined {
    const { myId } = circles.get(circleId);
    return log.active(circleId).find(({ kind, fromId }) => fromId === myId && kinds.includes(kind));
  }

  function requireActive(circleId: string, requestId: string): Request {
    const request = log.active(circleId).find(({ id }) => id === requestId);
    if (!request) throw new UserError('This request has ended.');
    return request;
  }

  return {
    async askForPickup(circleId) {
      requireCompany(core, circleId);
      const spot = await findOwnSpot(circleId, PICKUP_PATIENCE_MS);
      requireUnpaused(core, circleId);
      const earlier = ownOfKind(circleId, 'pickup');
      return earlier?.id ?? log.open(circleId, { kind: 'pickup', ts: clock.now(), spot });
    },

    acceptPickup(circleId, requestId) {
      requireUnpaused(core, circleId);
      const pickup = requireActive(circleId, requestId);
      if (pickup.driverId) {
        throw new UserError(`${nameOf(circles.get(circleId), pickup.driverId)} is already going.`);
      }
      log.change(circleId, pickup, 'accepted');
    },

    headTo(circleId, kind, { lat, lon, name }) {
      requireCompany(core, circleId);
      requireUnpaused(core, circleId);
      requireLocation(core);
      const earlier = ownOfKind(circleId, 'onmyway', 'walk');
      if (earlier) log.change(circleId, earlier, 'cancelled');
      return log.open(circleId, { kind, ts: clock.now(), spot: { lat, lon, name } });
    },

    setOff: (circleId, id) => log.change(circleId, requireActive(circleId, id), 'enroute'),
    arrive: (circleId, id) => log.change(circleId, requireActive(circleId, id), 'arrived'),
  };
}
