import type { Core } from '../core/create-core';
import { stateAt, type Request } from './request';
import type { RequestLog } from './request-log';

export interface Endings {
  /** Ends this phone's own request or, for its driver, hands a pickup back to the circle. */
  cancel(circleId: string, requestId: string): void;
}

/** The ways in which a request ends short of arriving: Cancel, a pause, and being forgotten. */
export function createEndings(core: Core, log: RequestLog): Endings {
  const { clock, events, deadlines, circles, sync } = core;
  const nextExpiry = deadlines.define('request-expires', expire);

  function withdraw(circleId: string, request: Request): void {
    const { myId } = circles.get(circleId);
    if (request.fromId === myId) log.change(circleId, request, 'cancelled');
    if (request.driverId === myId) log.change(circleId, request, 'open');
  }

  function findExpired(circleId: string, requestId: string): Request | undefined {
    const request = log.all(circleId).find(({ id }) => id === requestId);
    return request && stateAt(request, clock.now()) === 'expired' ? request : undefined;
  }

  async function expire(requestId: string): Promise<void> {
    for (const { id: circleId, myId } of circles.all()) {
      const request = findExpired(circleId, requestId);
      if (!request) continue;
      const isMine = request.fromId === myId;
      // A phone that has slept through an arrival must not report that there was none.
      if (isMine) log.change(circleId, request, 'expired');
      else await sync.catchUp(circleId);
      if (isMine || findExpired(circleId, requestId)) log.events.emit('expired', circleId, request);
    }
  }

  log.events.on('changed', (circleId) => {
    for (const { id, expiresTs } of log.active(circleId)) nextExpiry.set(expiresTs, id);
  });

  events.on('paused', () => {
    for (const { id: circleId } of circles.all()) {
      for (const request of log.active(circleId)) withdraw(circleId, request);
      for (const { id } of log.all(circleId)) log.takeBack(circleId, id);
    }
  });

  return {
    cancel(circleId, requestId) {
      const request = log.active(circleId).find(({ id }) => id === requestId);
      if (request) withdraw(circleId, request);
    },
  };
}
