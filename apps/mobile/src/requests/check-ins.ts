import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import type { FindOwnSpot } from './own-spot';
import { requireCompany, requireLocation, requireUnpaused } from './preconditions';
import { owesAnswer } from './request';
import type { RequestLog } from './request-log';

/** Each gives the id of the request that it began. */
export interface CheckIns {
  /** Sends the current place or address, and answers everyone who has asked. */
  checkIn(circleId: string): Promise<string>;
  ask(circleId: string, memberId: string): string;
  askEveryone(circleId: string): string;
}

export function createCheckIns(core: Core, log: RequestLog, findOwnSpot: FindOwnSpot): CheckIns {
  const { ports, clock, circles } = core;

  return {
    async checkIn(circleId) {
      requireUnpaused(core, circleId);
      requireLocation(core);
      const spot = await findOwnSpot(circleId);
      if (!spot) throw new UserError("Your phone can't tell where it is. Try again in a moment.");

      const { myId } = circles.get(circleId);
      const asks = log.active(circleId).filter((request) => owesAnswer(request, myId));
      const answeredIds = asks.map(({ id }) => id);
      const id = log.open(circleId, { kind: 'checked_in', ts: clock.now(), spot, answeredIds });
      ports.haptics.play('success');
      return id;
    },

    ask: (circleId, memberId) =>
      log.open(circleId, { kind: 'checkin', ts: clock.now(), askedIds: [memberId] }),

    askEveryone(circleId) {
      const askedIds = requireCompany(core, circleId);
      return log.open(circleId, { kind: 'checkin_all', ts: clock.now(), askedIds });
    },
  };
}
