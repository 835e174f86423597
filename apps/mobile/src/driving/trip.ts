import { Id, Timestamp } from '@homeport/shared';
import { z } from 'zod';
import { recordKind } from '../ws/record-kind';
import { MAX_WAYPOINTS, Waypoint } from './route';

export const MAX_BRAKE_SPOTS = 20;
const FASTEST_CAR_MPS = 90;

const Figures = z.object({
  startTs: Timestamp,
  endTs: Timestamp,
  distanceKm: z.number().min(0),
  maxSpeedMps: z.number().min(0),
  hardBrakes: z.int().min(0),
  phoneUseMin: z.int().min(0),
});

const TripMap = z.object({
  route: z.array(Waypoint).max(MAX_WAYPOINTS),
  brakeSpots: z.array(Waypoint).max(MAX_BRAKE_SPOTS),
});
export type TripMap = z.infer<typeof TripMap>;

const Trip = Figures.extend(TripMap.shape).refine(({ startTs, endTs }) => startTs <= endTs);
export type Trip = z.infer<typeof Trip>;

/** A trip as a report lists it. */
export interface TripSummary extends z.infer<typeof Figures> {
  id: string;
  memberId: string;
  isPassenger: boolean;
}

export const TRIP_RECORD = recordKind('trip', Trip);
export const PASSENGER_RECORD = recordKind(
  'trip',
  z.object({ tripId: Id, isPassenger: z.boolean() }),
);

export function isFlight({ maxSpeedMps }: Trip): boolean {
  return maxSpeedMps > FASTEST_CAR_MPS;
}
