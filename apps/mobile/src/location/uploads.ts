import { isMyPhoneLost, type Circle } from '../circles/circle';
import type { Connected } from '../core/create-core';
import type { TrackingMode } from '../ports/locator';
import { canLocate, type Access } from './access';
import { isPointDue, uploadIntervalMs } from './cadence';
import type { Fix } from './fix-filter';
import { toPosition } from './point';
import { pointFrom } from './point-from-fix';
import type { Tracker } from './tracker';

interface LiveSpell {
  /** Every circle, unless one is named. */
  circleId?: string;
  untilTs: number;
}

/** Decides how hard the GPS works, and which fixes go to which circle. */
export interface Uploads {
  /** Uploads every 5 s until `untilTs`, or until `endLive` is called with the same reason. */
  goLive(reason: string, spell: LiveSpell): void;
  endLive(reason: string): void;
}

export function createUploads(parts: Connected & { access: Access; tracker: Tracker }): Uploads {
  const { ports, clock, stores, events, tasks, deadlines, newId } = parts;
  const { circles, consent, positions, outbox, access, tracker } = parts;
  const live = stores.saved<Record<string, LiveSpell | undefined>>('live', {});
  /** The unbroken run of points that a circle has been sent. A pause ends it. */
  const runOf = stores.perCircle<{ firstTs?: number; lastTs?: number }>('uploads', {});
  const countOf = stores.perCircle('point-count', { count: 0 });
  const liveEnds = deadlines.define('live-ends', endLive);
  const nextPoint = deadlines.define('next-point', askForFix);
  let mode: TrackingMode | undefined;
  let askedTs = 0;

  function isLive({ id }: Circle): boolean {
    return Object.values(live.getState()).some((spell) => spell && (spell.circleId ?? id) === id);
  }

  function intervalMs(circle: Circle): number {
    const isMoving = tracker.store.getState().motion?.isMoving ?? false;
    return uploadIntervalMs({ isLive: isLive(circle), isLost: isMyPhoneLost(circle), isMoving });
  }

  /** A past time lies in the future once the phone's clock has been set back. */
  function unlessInFuture(ts = 0): number {
    return ts > clock.now() ? 0 : ts;
  }

  function lastSharedTs({ id }: Circle): number {
    return unlessInFuture(runOf(id).getState().lastTs);
  }

  function audience(): Circle[] {
    return circles.all().filter((circle) => consent.mayShare(circle.id));
  }

  function share(circle: Circle, fix: Fix): void {
    const run = runOf(circle.id).getState();
    const isFromPause = consent.isFromPause(fix.ts);
    // Lost mode's points from a pause may yet be dropped, so none after it may lean on them.
    const hasPauseEnded = !isFromPause && consent.isFromPause(run.lastTs ?? 0);
    const firstTs = hasPauseEnded ? undefined : run.firstTs;
    const number = countOf(circle.id).getState().count + 1;
    const body = { ...pointFrom(fix, tracker.store.getState(), firstTs), number };
    const id = newId();
    countOf(circle.id).setState({ count: number });
    runOf(circle.id).setState({ firstTs: firstTs ?? fix.ts, lastTs: fix.ts });
    outbox.addPoint(circle.id, { id, body, isFromPause });
    positions.add(circle.id, circle.myId, [toPosition(body, id, clock.now() * 1000)]);
  }

  function shareWhereDue(fix: Fix): void {
    for (const circle of circles.all()) {
      const isDue = isPointDue(fix.ts, lastSharedTs(circle), intervalMs(circle));
      if (isDue && consent.mayShare(circle.id, fix.ts)) share(circle, fix);
    }
    plan();
  }

  async function askForFix(): Promise<void> {
    askedTs = clock.now();
    plan();
    await tracker.locate();
  }

  function wantedMode(): TrackingMode {
    if (circles.all().length === 0 || !canLocate(access.store.getState().grants)) return 'off';
    if (tracker.store.getState().isDriving) return 'driving';
    if (audience().some(isLive)) return 'live';
    // Tracking goes on through a pause: it is what wakes the app to resume, and to notice a crash.
    return audience().some(isMyPhoneLost) ? 'lost' : 'normal';
  }

  function nextPointTs(circle: Circle): number {
    if (!consent.mayShare(circle.id)) return consent.store.getState().pausedUntil;
    return Math.max(lastSharedTs(circle), unlessInFuture(askedTs)) + intervalMs(circle);
  }

  function plan(): void {
    if (mode !== wantedMode()) {
      mode = wantedMode();
      tasks.run(ports.locator.setMode(mode));
    }
    if (mode === 'off') nextPoint.clear();
    else nextPoint.set(Math.min(...circles.all().map(nextPointTs)));
  }

  function replan(): void {
    for (const { id } of circles.all()) if (!consent.mayShare(id)) runOf(id).setState({}, true);
    askedTs = 0;
    plan();
  }

  function endLive(reason: string): void {
    liveEnds.clear(reason);
    live.setState({ [reason]: undefined });
    replan();
  }

  events.on('fix', shareWhereDue);
  events.on('started', replan);
  events.on('woke', plan);
  circles.store.subscribe(replan);
  consent.store.subscribe(replan);
  access.store.subscribe(replan);
  tracker.store.subscribe((state, before) => state.isDriving !== before.isDriving && plan());

  return {
    endLive,
    goLive(reason, spell) {
      live.setState({ [reason]: spell });
      liveEnds.set(spell.untilTs, reason);
      replan();
    },
  };
}
