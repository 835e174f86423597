import type { Circle } from '../circles/circle';
import type { Core } from '../core/create-core';
import { isVague, type Fix } from '../location/fix-filter';
import { targetOf } from './etas';
import { nextProgress, type Progress } from './progress';
import { isJourney, takesPart, travellerOf } from './request';
import type { RequestLog } from './request-log';

/** Uploads live while this phone takes part in a journey, and says so when it sets off or arrives. */
export function followOwnJourneys(core: Core, log: RequestLog): void {
  const { stores, events, circles, consent, positions, uploads } = core;
  const progressOf = stores.perCircle<Record<string, Progress | undefined>>('progress', {});

  function advance({ id: circleId, myId }: Circle, fix: Fix): void {
    const store = progressOf(circleId);
    for (const request of log.active(circleId)) {
      const ownerAt = positions.latest(circleId, request.fromId);
      const target = targetOf(request, ownerAt);
      if (travellerOf(request) !== myId || !target) continue;

      const progress = nextProgress(store.getState()[request.id], fix, target);
      store.setState({ [request.id]: progress });
      const isRiderVague = target === ownerAt && isVague(ownerAt);
      if (progress?.hasArrived && !isRiderVague) log.change(circleId, request, 'arrived');
      else if (progress?.hasSetOff && request.state === 'accepted') {
        log.change(circleId, request, 'enroute');
      }
    }
  }

  events.on('fix', (fix) => {
    for (const circle of circles.all())
      if (consent.mayShare(circle.id, fix.ts)) advance(circle, fix);
  });

  log.events.on('changed', (circleId) => {
    const { myId } = circles.get(circleId);
    const mine = log.active(circleId).filter((it) => isJourney(it) && takesPart(it, myId));
    const progress = progressOf(circleId).getState();
    progressOf(circleId).setState(
      Object.fromEntries(mine.map(({ id }) => [id, progress[id]])),
      true,
    );

    const reason = `requests/${circleId}`;
    if (mine.length === 0) uploads.endLive(reason);
    else uploads.goLive(reason, { circleId, untilTs: Math.max(...mine.map((it) => it.expiresTs)) });
  });
}
