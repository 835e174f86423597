import { z } from 'zod';
import { MAX_POINT_CHARS } from '../limits';
import { Base64, Id } from './fields';

export const SealedPoint = z.object({ id: Id, envelope: Base64.max(MAX_POINT_CHARS) });
export type SealedPoint = z.infer<typeof SealedPoint>;

const Microseconds = z.int().min(0);

export const StoredPoint = SealedPoint.extend({
  memberId: Id,
  /** The server's time, in microseconds so that each of a member's points has its own. */
  receivedUs: Microseconds,
});
export type StoredPoint = z.infer<typeof StoredPoint>;

export const PointQuery = z.object({ afterUs: z.coerce.number().pipe(Microseconds) });

export const PointPage = z.object({ points: z.array(StoredPoint), hasMore: z.boolean() });
export type PointPage = z.infer<typeof PointPage>;
