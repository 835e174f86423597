import { DAY_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { tripAt } from './testing/road';
import { daysOf, totalsOf, weekOf } from './weekly-report';

const MONDAY_TS = Date.UTC(2030, 0, 7);
const NEXT_MONDAY_TS = MONDAY_TS + 7 * DAY_MS;

it('counts Sunday night into the week that began on Monday', () => {
  expect(weekOf(NEXT_MONDAY_TS - 1)).toEqual({ fromTs: MONDAY_TS, toTs: NEXT_MONDAY_TS });
});

it('steps back by whole weeks', () => {
  expect(weekOf(NEXT_MONDAY_TS + DAY_MS, 1).fromTs).toBe(MONDAY_TS);
});

it('adds up the figures of a week', () => {
  const trip = tripAt(MONDAY_TS, { hardBrakes: 2, phoneUseMin: 3 });

  expect(totalsOf([trip, { ...trip, maxSpeedMps: 30 }])).toEqual({
    drives: 2,
    drivingMs: 1_200_000,
    distanceKm: 16,
    maxSpeedMps: 30,
    hardBrakes: 4,
    phoneUseMin: 6,
  });
});

it('leaves a trip as a passenger out of the figures', () => {
  const drive = tripAt(MONDAY_TS);
  const ride = tripAt(MONDAY_TS, { maxSpeedMps: 50, hardBrakes: 9, isPassenger: true });

  expect(totalsOf([drive, ride])).toEqual(totalsOf([drive]));
});

it('charts a trip over midnight on the day that it started', () => {
  const days = daysOf(weekOf(MONDAY_TS), [tripAt(MONDAY_TS + 2 * DAY_MS - 1)]);

  expect(days.map((day) => day.distanceKm)).toEqual([0, 8, 0, 0, 0, 0, 0]);
});
