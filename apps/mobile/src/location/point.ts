import { LatLon, Timestamp } from '@homeport/shared';
import { z } from 'zod';

/** What is sealed inside a location point. */
export const Point = LatLon.extend({
  /** When the fix was taken. It is in here so that a late or replayed point cannot look new. */
  ts: Timestamp,
  accuracyM: z.number().min(0),
  speedMps: z.number().min(0),
  /** Percent, or null if the phone does not know. */
  battery: z.int().min(0).max(100).nullable(),
  driving: z.boolean(),
  /** Since when the phone has not moved. Missing while it moves. */
  stillSinceTs: Timestamp.optional(),
  /** The first point after joining or a pause. Nothing is known of the time before it. */
  isAfterGap: z.boolean().optional(),
});
export type Point = z.infer<typeof Point>;

/** A point as a phone keeps it. */
export interface Position extends Point {
  id: string;
  receivedUs: number;
  /** The sender's clock ran ahead, so `ts` is the time at which the server got the point. */
  isRedated?: boolean;
}

export function toPosition(point: Point, id: string, receivedUs: number): Position {
  const receivedTs = Math.floor(receivedUs / 1000);
  const position = { ...point, id, receivedUs };
  return point.ts > receivedTs ? { ...position, ts: receivedTs, isRedated: true } : position;
}

/** By the time of the fix, or by order of arrival where a clock cannot be believed. */
export function isNewer(next: Position, current: Position | undefined): boolean {
  if (!current) return true;
  if (next.id === current.id) return false;
  if (next.isRedated || current.isRedated) return next.receivedUs > current.receivedUs;
  return next.ts > current.ts;
}
