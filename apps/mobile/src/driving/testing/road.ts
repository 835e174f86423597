import { moveBy, SECOND_MS } from '@homeport/shared';
import { filterFix } from '../../location/fix-filter';
import { isOver, nextDrive } from '../drive-rule';

export const START_TS = Date.UTC(2030, 0, 7, 12);

/**
 * What a phone reports on a road that runs east. Each leg is `[seconds, speedMps]`, with whatever
 * its fixes say differently as a third entry.
 */
export function road(legs, { everyS = 1 } = {}) {
  let at = { lat: 44, lon: -87, ts: START_TS };
  return legs.flatMap(([seconds, speedMps, reported]) =>
    Array.from({ length: seconds / everyS }, () => {
      at = { ...moveBy(at, speedMps * everyS, 90), ts: at.ts + everyS * SECOND_MS };
      return { ...at, accuracyM: 10, speedMps, ...reported };
    }),
  );
}

export function filtered(rawFixes) {
  let filter = {};
  return rawFixes.flatMap((raw) => {
    const { state, fix } = filterFix(filter, raw, Infinity);
    filter = state;
    return fix ?? [];
  });
}

export function driveAfter(rawFixes) {
  return filtered(rawFixes).reduce(
    (drive, fix) => nextDrive(drive && !isOver(drive, fix.ts) ? drive : undefined, fix),
    undefined,
  );
}

export function tripAt(startTs, figures = {}) {
  return {
    startTs,
    endTs: startTs + 600 * SECOND_MS,
    distanceKm: 8,
    maxSpeedMps: 20,
    hardBrakes: 0,
    phoneUseMin: 0,
    route: [
      [44, -87],
      [44, -86.9],
    ],
    brakeSpots: [],
    ...figures,
  };
}
