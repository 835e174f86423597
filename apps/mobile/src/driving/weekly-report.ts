import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { TripSummary } from './trip';

/** From a Monday to the next, on this phone's calendar. */
export interface Week {
  fromTs: number;
  toTs: number;
}

/** What some trips come to, without those taken as a passenger. */
export interface Totals {
  drives: number;
  drivingMs: number;
  distanceKm: number;
  maxSpeedMps: number;
  hardBrakes: number;
  phoneUseMin: number;
}

export interface ReportDay {
  ts: number;
  trips: TripSummary[];
  distanceKm: number;
}

export function weekOf(now: number, weeksAgo: number = 0): Week {
  const monday = addWeeks(startOfISOWeek(now), -weeksAgo);
  return { fromTs: monday.getTime(), toTs: addWeeks(monday, 1).getTime() };
}

export function totalsOf(trips: TripSummary[]): Totals {
  const drives = trips.filter((trip) => !trip.isPassenger);
  const sumOf = (figure: (trip: TripSummary) => number): number =>
    drives.reduce((sum, trip) => sum + figure(trip), 0);
  return {
    drives: drives.length,
    drivingMs: sumOf((trip) => trip.endTs - trip.startTs),
    distanceKm: sumOf((trip) => trip.distanceKm),
    maxSpeedMps: Math.max(0, ...drives.map((trip) => trip.maxSpeedMps)),
    hardBrakes: sumOf((trip) => trip.hardBrakes),
    phoneUseMin: sumOf((trip) => trip.phoneUseMin),
  };
}

/** Monday first. A trip belongs to the day on which it started. */
export function daysOf({ fromTs }: Week, trips: TripSummary[]): ReportDay[] {
  return Array.from({ length: 7 }, (_, index) => {
    const ts = addDays(fromTs, index).getTime();
    const ofDay = trips.filter((trip) => isSameDay(trip.startTs, ts));
    return { ts, trips: ofDay, distanceKm: totalsOf(ofDay).distanceKm };
  });
}
