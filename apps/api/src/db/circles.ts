import {
  MAX_CIRCLES_PER_DEVICE,
  Refusal,
  type NewCircle,
  type SealedRecord,
} from '@homeport/shared';
import { eq, sql } from 'drizzle-orm';
import { lockCircle, type CircleRow, type LockedCircle } from './circle-lock';
import type { Database, Queryable } from './database';
import { requireCurrentKey } from './key-version';
import { publish } from './news';
import { prepared } from './prepared';
import { appendRecord } from './record-log';
import { circles, members } from './schema/circles';
import { devices } from './schema/devices';

const circleById = prepared('circle', (db) =>
  db
    .select()
    .from(circles)
    .where(eq(circles.id, sql.placeholder('circleId'))),
);

export async function requireCircle(db: Queryable, circleId: string): Promise<CircleRow> {
  const [circle] = await circleById(db).execute({ circleId });
  if (!circle) throw new Refusal('not_a_member');
  return circle;
}

export async function createCircle(
  db: Database,
  deviceId: string,
  { circleId, memberId, card }: NewCircle,
  now: number,
): Promise<void> {
  await db.transaction(async (tx) => {
    const made = await tx.insert(circles).values({ id: circleId }).onConflictDoNothing();
    if (made.rowCount === 0) throw new Refusal('bad_request', 'That circle id is taken.');
    await seatMember(await lockCircle(tx, circleId, now), { deviceId, memberId, card });
  });
}

interface Newcomer {
  deviceId: string;
  memberId: string;
  card: SealedRecord;
}

export async function seatMember(locked: LockedCircle, newcomer: Newcomer): Promise<void> {
  const { tx, circle } = locked;
  const { deviceId, memberId, card } = newcomer;
  // The device can neither pause nor join elsewhere until this seat can be seen.
  await tx.select().from(devices).where(eq(devices.id, deviceId)).for('no key update');
  if ((await tx.$count(members, eq(members.deviceId, deviceId))) >= MAX_CIRCLES_PER_DEVICE) {
    throw new Refusal('too_many_circles');
  }
  requireCurrentKey(card.envelope, circle.keyVersion);

  const appended = await appendRecord(locked, memberId, { ...card, type: 'card' });
  if (!appended) throw new Refusal('bad_request', 'That card id is taken.');

  const role = locked.members.length === 0 ? 'creator' : 'member';
  const seated = await tx
    .insert(members)
    .values({ id: memberId, circleId: circle.id, deviceId, role, joinedTs: appended.record.ts })
    .onConflictDoNothing();
  if (seated.rowCount === 0) throw new Refusal('bad_request', 'That member id is taken.');
  await publish(tx, { kind: 'change', circleId: circle.id });
}
