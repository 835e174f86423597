import { useStore } from 'zustand';
import type { TripSummary } from '../../driving/trip';
import type { KeptTrip } from '../../driving/trip-shelf';
import type { Trips } from '../../driving/trips';
import type { Week } from '../../driving/weekly-report';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

function useLiveTrips(): Trips {
  const { trips } = useApp().driving;
  useStore(trips.storeOf(useCircle().id));
  return trips;
}

export function useTrips(memberId: string, { fromTs, toTs }: Week): TripSummary[] {
  return useLiveTrips().between(useCircle().id, memberId, fromTs, toTs);
}

export function useTrip(tripId: string): KeptTrip | undefined {
  return useLiveTrips().find(useCircle().id, tripId);
}
