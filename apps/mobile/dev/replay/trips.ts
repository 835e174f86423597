import { isOver, nextDrive, type Drive } from '../../src/driving/drive-rule';
import type { Fix } from '../../src/location/fix-filter';

export interface ReplayedTrip {
  detectedTs: number;
  endTs: number;
  distanceKm: number;
  maxSpeedMps: number;
}

export function replayTrips(fixes: Fix[], untilTs: number): ReplayedTrip[] {
  return drivesIn(fixes).flatMap((drive) => {
    const { detectedTs, log } = drive;
    if (detectedTs === undefined) return [];
    const endTs = isOver(drive, untilTs) ? log.last.ts : untilTs;
    return { detectedTs, endTs, distanceKm: log.distanceM / 1000, maxSpeedMps: log.maxSpeedMps };
  });
}

function drivesIn(fixes: Fix[]): Drive[] {
  const ended: Drive[] = [];
  let drive: Drive | undefined;
  for (const fix of fixes) {
    if (drive && isOver(drive, fix.ts)) {
      ended.push(drive);
      drive = undefined;
    }
    drive = nextDrive(drive, fix);
  }
  return drive ? [...ended, drive] : ended;
}
