import { Refusal } from '@homeport/shared';
import { asc, eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from './database';
import { prepared } from './prepared';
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

const CIRCLE_ID = sql.placeholder('circleId');
const lockedCircle = prepared('locked circle', (db) =>
  db.select().from(circles).where(eq(circles.id, CIRCLE_ID)).for('update'),
);
const seatedMembers = prepared('seated members', (db) =>
  db.select().from(members).where(eq(members.circleId, CIRCLE_ID)).orderBy(asc(members.joinedTs)),
);

export async function lockCircle(
  tx: Transaction,
  circleId: string,
  now: number,
): Promise<LockedCircle> {
  const [circle] = await lockedCircle(tx).execute({ circleId });
  if (!circle) throw new Refusal('not_a_member');
  const seated = await seatedMembers(tx).execute({ circleId });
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
