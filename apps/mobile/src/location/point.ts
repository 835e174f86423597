import { LatLon, Timestamp } from '@homeport/shared';
import { z } from 'zod';

/** What a circle is told of one fix. */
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

/** What is sealed. By the number, a reader sees that it has missed none, whatever the clocks say. */
export const NumberedPoint = Point.extend({
  /** 1 for the member's first point in the circle, and one more for each after it. */
  number: z.int().min(1),
});
export type NumberedPoint = z.infer<typeof NumberedPoint>;

/** A point as a phone keeps it. */
export interface Position extends NumberedPoint {
  id: string;
  receivedUs: number;
}

/** If the sender's clock runs ahead, the point takes the time at which the server got it. */
export function toPosition(point: NumberedPoint, id: string, receivedUs: number): Position {
  return { ...point, id, receivedUs, ts: Math.min(point.ts, Math.floor(receivedUs / 1000)) };
}

export function isNewer(next: Position, current: Position | undefined): boolean {
  if (!current || next.number > current.number) return true;
  // A phone whose power was cut may have lost its last writes, and so use a number again.
  return next.ts > current.ts && next.receivedUs > current.receivedUs;
}
