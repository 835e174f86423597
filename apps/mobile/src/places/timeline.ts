import { historyStartTs } from '@homeport/shared';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { seatOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import { dayAround, dayFrom, type Day } from './day';

/** Members' days, worked out from their points whenever they are looked at. */
export interface Timeline {
  /** The midnight of each day that the circle's history reaches into, today first. */
  days(circleId: string): number[];
  /** The day on which `ts` falls. It is empty while the member is paused. */
  dayOf(circleId: string, memberId: string, ts: number): Day;
}

export function createTimeline({ clock, circles, positions }: Core): Timeline {
  const startTs = (circleId: string): number =>
    historyStartTs(circles.find(circleId)?.subscription ?? null, clock.now());

  return {
    days: (circleId) =>
      eachDayOfInterval({ start: startTs(circleId), end: clock.now() })
        .map(Number)
        .reverse(),

    dayOf(circleId, memberId, ts) {
      const pin = positions.latest(circleId, memberId);
      const day = dayAround(ts);
      const span = { ...day, fromTs: Math.max(day.fromTs, startTs(circleId)) };
      if (!pin || span.fromTs >= span.toTs) return { stops: [], paths: [] };

      const pausedUntil = seatOf(circles.get(circleId), memberId)?.pausedUntil ?? 0;
      const points = positions.history.readAround(circleId, memberId, span.fromTs, span.toTs);
      return dayFrom(points, span, pausedUntil > pin.ts ? pin.ts : clock.now());
    },
  };
}
