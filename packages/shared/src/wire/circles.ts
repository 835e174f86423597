import { z } from 'zod';
import { Subscription } from '../tiers';
import { Id, Timestamp } from './fields';
import { StoredPoint } from './points';
import { SealedRecord, StoredRecord } from './records';

export const CircleParams = z.object({ circleId: Id });
export const MemberParams = CircleParams.extend({ memberId: Id });

export const NewCircle = z.object({ circleId: Id, memberId: Id, card: SealedRecord });
export type NewCircle = z.infer<typeof NewCircle>;

/** All that the server can read of a member. */
export const Seat = z.object({
  id: Id,
  role: z.enum(['creator', 'member']),
  joinedTs: Timestamp,
  pausedUntil: Timestamp.nullable(),
  /** The member who marked this one's phone lost. */
  lostBy: Id.nullable(),
});
export type Seat = z.infer<typeof Seat>;

export type SharingState = 'active' | 'paused' | 'lost';

export function sharingStateOf(
  { pausedUntil, lostBy }: Pick<Seat, 'pausedUntil' | 'lostBy'>,
  now: number,
): SharingState {
  if (lostBy) return 'lost';
  return pausedUntil !== null && now < pausedUntil ? 'paused' : 'active';
}

/** What a phone needs before any history. */
export const Snapshot = z.object({
  rotationDue: z.boolean(),
  subscription: Subscription.nullable(),
  seats: z.array(Seat),
  trustRecords: z.array(StoredRecord),
  liveAlerts: z.array(StoredRecord),
  latestPoints: z.array(StoredPoint),
});
export type Snapshot = z.infer<typeof Snapshot>;

export const NewRotation = z.object({
  record: SealedRecord,
  /** The members as the phone last saw them. The server refuses if they have changed. */
  seatIds: z.array(Id),
  removedId: Id.optional(),
});
export type NewRotation = z.infer<typeof NewRotation>;

/** Lost mode is never silent, so each change comes with the notice that the circle will get. */
export const LostChange = z.object({ isLost: z.boolean(), notice: SealedRecord });
export type LostChange = z.infer<typeof LostChange>;
