import { DAY_MS } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import { circleKey, type Stores } from '../store/stores';
import type { TripMap, TripSummary } from './trip';

export type KeptTrip = TripSummary & TripMap;

/** One circle's trips: their figures by day, and each map by itself, so that a list reads no map. */
export interface TripShelf {
  /** The days that have trips. It is set anew with every change to any of them. */
  store: StoreApi<{ days: number[] }>;
  /** Keeps the first with an id. */
  add(trip: KeptTrip): void;
  find(tripId: string): KeptTrip | undefined;
  /** Those that started from `fromTs` up to but not including `toTs`, newest first. */
  between(fromTs: number, toTs: number): TripSummary[];
  setPassenger(trip: TripSummary, isPassenger: boolean): void;
  deleteBefore(ts: number): void;
}

function dayOf(ts: number): number {
  return Math.floor(ts / DAY_MS);
}

export function createTripShelf(stores: Stores, circleId: string): TripShelf {
  const store = stores.saved<{ days: number[] }>(circleKey(circleId, 'trip-days'), { days: [] });
  const dayKey = (day: number): string => circleKey(circleId, 'trips', day);
  const mapKey = (tripId: string): string => circleKey(circleId, 'trip-map', tripId);
  const days = (): number[] => store.getState().days;
  const readDay = (day: number): TripSummary[] => stores.read<TripSummary[]>(dayKey(day)) ?? [];

  function writeDay(day: number, trips: TripSummary[]): void {
    const otherDays = days().filter((other) => other !== day);
    if (trips.length > 0) stores.write(dayKey(day), trips);
    else stores.remove(dayKey(day));
    store.setState({ days: trips.length > 0 ? [...otherDays, day] : otherDays });
  }

  return {
    store,

    add({ route, brakeSpots, ...summary }) {
      if (stores.read(mapKey(summary.id))) return;
      const day = dayOf(summary.startTs);
      stores.write(mapKey(summary.id), { day, map: { route, brakeSpots } });
      writeDay(day, [...readDay(day), summary]);
    },

    find(tripId) {
      const filed = stores.read<{ day: number; map: TripMap }>(mapKey(tripId));
      const summary = filed && readDay(filed.day).find(({ id }) => id === tripId);
      return summary && { ...summary, ...filed.map };
    },

    between: (fromTs, toTs) =>
      days()
        .filter((day) => day >= dayOf(fromTs) && day <= dayOf(toTs))
        .flatMap(readDay)
        .filter(({ startTs }) => startTs >= fromTs && startTs < toTs)
        .sort((a, b) => b.startTs - a.startTs),

    setPassenger({ id, startTs }, isPassenger) {
      const day = dayOf(startTs);
      writeDay(
        day,
        readDay(day).map((trip) => (trip.id === id ? { ...trip, isPassenger } : trip)),
      );
    },

    deleteBefore(ts) {
      for (const day of days().filter((day) => day <= dayOf(ts))) {
        const trips = readDay(day);
        const kept = trips.filter(({ startTs }) => startTs >= ts);
        for (const trip of trips) if (!kept.includes(trip)) stores.remove(mapKey(trip.id));
        if (kept.length < trips.length) writeDay(day, kept);
      }
    },
  };
}
