import type { Core } from '../core/create-core';
import type { Fix } from '../location/fix-filter';
import { endDueTs, isOver, movingMsBetween, nextDrive, type Drive } from './drive-rule';
import { isFlight, type Trip } from './trip';
import { tripFrom } from './trip-log';

interface DriveState {
  drive?: Drive;
  /** The circles that may hear of the trip. None, once it has a fix from a pause. */
  circleIds: string[];
  phoneUseMs: number;
  /** How old the latest fix was on arrival. It has the satellites' time, and a phone may run fast. */
  lagMs: number;
}

const PARKED: DriveState = { circleIds: [], phoneUseMs: 0, lagMs: 0 };

export interface Drives {
  /** The latest fix that was not vague, while there is a drive. */
  lastFix(): Fix | undefined;
  /** How far the times of fixes are behind the phone's clock. */
  lagMs(): number;
}

/** Follows this phone's drives, tells the tracker of them, and hands each on as a trip. */
export function followDrives(core: Core, share: (circleId: string, trip: Trip) => void): Drives {
  const { ports, clock, stores, events, tasks, deadlines, circles, consent, tracker } = core;
  const store = stores.saved('drive', PARKED);
  const ending = deadlines.define('drive-ends', () => {
    endIfOver(clock.now() - store.getState().lagMs);
    planEnding();
  });

  function planEnding(): void {
    const { drive, lagMs } = store.getState();
    if (drive) ending.set(endDueTs(drive) + lagMs);
  }

  function endIfOver(now: number): void {
    const { drive, circleIds, phoneUseMs } = store.getState();
    if (!drive || !isOver(drive, now)) return;
    tracker.setDriving(false);
    store.setState(PARKED, true);

    const trip = tripFrom(drive.log, phoneUseMs);
    if (drive.detectedTs === undefined || isFlight(trip)) return;
    for (const circleId of circleIds) if (circles.find(circleId)) share(circleId, trip);
  }

  function take(fix: Fix): void {
    endIfOver(fix.ts);
    const { drive: before, circleIds } = store.getState();
    const drive = nextDrive(before, fix);
    if (!drive) return;

    const audience = before ? circleIds : circles.all().map(({ id }) => id);
    // Lost mode is for finding a phone, which takes no report of how it was driven.
    const isPrivate = drive.log.last === fix && consent.isFromPause(fix.ts);
    store.setState({
      drive,
      lagMs: clock.now() - fix.ts,
      circleIds: isPrivate ? [] : audience,
    });
    if (drive.detectedTs === fix.ts) tracker.setDriving(true);
    if (before) tasks.run(countPhoneUse(movingMsBetween(before.last, drive.last)));
    else planEnding();
  }

  async function countPhoneUse(movingMs: number): Promise<void> {
    if (movingMs === 0 || !(await ports.phoneUse.isInUse())) return;
    const { drive, phoneUseMs } = store.getState();
    if (drive) store.setState({ phoneUseMs: phoneUseMs + movingMs });
  }

  events.on('fix', take);
  return { lastFix: () => store.getState().drive?.last, lagMs: () => store.getState().lagMs };
}
