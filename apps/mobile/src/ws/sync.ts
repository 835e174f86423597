import { isRefusal, MINUTE_MS, repeat, type CircleEvent } from '@homeport/shared';
import { acceptRemoval } from '../circles/forget-circle';
import type { Local } from '../core/create-core';
import { perKey } from '../core/per-key';
import { retrying } from '../core/retrying';
import type { Link } from './link';
import { createPointLog } from './point-log';
import { createRecordLog } from './record-log';
import type { Snapshots } from './snapshots';

const CATCH_UP_INTERVAL_MS = 15 * MINUTE_MS;

/** Decides when the phone reads from the server, and takes in what arrives live. */
export interface Sync {
  /** Reads the snapshot, then the log. Missed points follow by themselves. It never rejects. */
  catchUp(circleId: string): Promise<void>;
  catchUpAll(): void;
}

export function createSync(parts: Local & { link: Link; snapshots: Snapshots }): Sync {
  const { clock, events, circles, inbox, pointInbox, link, snapshots } = parts;
  const recordLog = createRecordLog(parts);
  const pointLog = createPointLog(parts);

  /** A job for each circle, retried until it is done or the phone is out of that circle. */
  function circleJob(work: (circleId: string) => Promise<void>): Sync['catchUp'] {
    const jobOf = perKey((circleId) =>
      retrying(parts, async () => {
        try {
          await work(circleId);
        } catch (error) {
          if (!isRefusal(error, 'not_a_member')) throw error;
          await acceptRemoval(parts, circleId);
        }
      }),
    );
    return (circleId) => jobOf(circleId)();
  }

  const fetchMissedPoints = circleJob(pointLog.readToEnd);
  const catchUp = circleJob(async (circleId) => {
    await snapshots.refresh(circleId);
    if (!circles.find(circleId)) return;
    await recordLog.readToEnd(circleId);
    void fetchMissedPoints(circleId);
  });

  function catchUpAll(): void {
    for (const circle of circles.all()) void catchUp(circle.id);
  }

  /** False if the event shows that the phone has missed something. */
  function takeLive(event: CircleEvent): boolean {
    if (event.type === 'location.put') {
      pointInbox.takeNewest(event.circleId, event.points);
      return !event.points.some(({ memberId }) => pointInbox.isBehind(event.circleId, memberId));
    }
    const { circleId, appended } = event;
    if (!appended) return false;
    if (recordLog.takeLive(circleId, appended)) return true;
    if (appended.record.type === 'alert')
      inbox.deliver(circleId, appended.record, { isLive: true });
    return false;
  }

  function catchUpWithoutSocket(): void {
    if (!link.isOnline()) catchUpAll();
  }

  link.events.on('event', (event) => {
    if (circles.find(event.circleId) && !takeLive(event)) void catchUp(event.circleId);
  });
  link.events.on('connected', catchUpAll);
  events.on('woke', catchUpAll);
  // With no socket, an upload is the phone's only chance to hear of an alert or of lost mode.
  events.on('sent', catchUpWithoutSocket);
  repeat(clock, CATCH_UP_INTERVAL_MS, catchUpAll);

  return { catchUp, catchUpAll };
}
