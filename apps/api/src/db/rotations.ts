import { Refusal, type NewRotation } from '@homeport/shared';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { CircleRow, LockedByMember } from './circle-lock';
import type { Queryable } from './database';
import { requireCurrentKey } from './key-version';
import { unseatMember } from './members';
import { publish } from './news';
import { appendRecord } from './record-log';
import { circles, invites } from './schema/circles';

export function countOpenInvites(db: Queryable, circleId: string, now: number): Promise<number> {
  return db.$count(
    invites,
    and(eq(invites.circleId, circleId), isNull(invites.usedBy), gt(invites.expiresAt, now)),
  );
}

/** An invite code can be guessed in time, so its key is retired once no invite needs it. */
export async function isRotationDue(
  db: Queryable,
  circle: CircleRow,
  now: number,
): Promise<boolean> {
  if (circle.keyIsWithLeaver) return true;
  return circle.keyWasInInvite && (await countOpenInvites(db, circle.id, now)) === 0;
}

/** Moves the circle to its next key. */
export async function rotateKey(
  locked: LockedByMember,
  { record, seatIds, removedId }: NewRotation,
): Promise<void> {
  const { tx, circle, members, me, now } = locked;
  requireCurrentKey(record.envelope, circle.keyVersion);
  const sawEveryone =
    members.length === seatIds.length && members.every(({ id }) => seatIds.includes(id));
  if (!sawEveryone) throw new Refusal('circle_changed');
  if (!removedId && !(await isRotationDue(tx, circle, now))) throw new Refusal('circle_changed');

  const removedDeviceId = removedId && (await removeMember(locked, removedId));
  const appended = await appendRecord(locked, me.id, { ...record, type: 'rotation' });
  if (!appended) throw new Refusal('bad_request', 'That record id is taken.');
  await tx
    .update(circles)
    .set({ keyVersion: circle.keyVersion + 1, keyWasInInvite: false, keyIsWithLeaver: false })
    .where(eq(circles.id, circle.id));
  await publish(tx, { kind: 'change', circleId: circle.id, isNewKey: true, removedDeviceId });
}

async function removeMember(locked: LockedByMember, memberId: string): Promise<string> {
  if (locked.me.role !== 'creator' || memberId === locked.me.id) {
    throw new Refusal('not_allowed', "Only the circle's creator can remove another member.");
  }
  const member = locked.members.find(({ id }) => id === memberId);
  if (!member) throw new Refusal('circle_changed');
  await unseatMember(locked, memberId);
  return member.deviceId;
}
