import { Refusal } from '@homeport/shared';
import { asc, eq } from 'drizzle-orm';
import type { Database, Transaction } from './database';
import { circles, members } from './schema/circles';

export type CircleRow = typeof circles.$inferSelect;
export type MemberRow = typeof members.$inferSelect;

/** A device asking something of a circle. */
export interface Caller {
  deviceId: string;
  circleId: string;
  now: number;
}

/** A circle that no one else can change until the transaction ends. */
export interface LockedCircle {
  tx: Transaction;
  circle: CircleRow;
  /** Earliest joiner first. */
  members: MemberRow[];
  now: number;
}

export interface LockedByMember extends LockedCircle {
  me: MemberRow;
}

export async function lockCircle(
  tx: Transaction,
  circleId: string,
  now: number,
): Promise<LockedCircle> {
  const [circle] = await tx.select().from(circles).where(eq(circles.id, circleId)).for('update');
  if (!circle) throw new Refusal('not_a_member');
  const seated = await tx
    .select()
    .from(members)
    .where(eq(members.circleId, circleId))
    .orderBy(asc(members.joinedTs));
  return { tx, circle, members: seated, now };
}

/** Every write to a circle, points aside, goes through here and so checks membership. */
export function asMember<Result>(
  db: Database,
  { deviceId, circleId, now }: Caller,
  work: (locked: LockedByMember) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const locked = await lockCircle(tx, circleId, now);
    const me = locked.members.find((member) => member.deviceId === deviceId);
    if (!me) throw new Refusal('not_a_member');
    return work({ ...locked, me });
  });
}
