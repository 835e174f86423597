import { Refusal, type LostChange } from '@homeport/shared';
import { and, eq } from 'drizzle-orm';
import type { LockedByMember, LockedCircle } from './circle-lock';
import { requireCurrentKey } from './key-version';
import { publish } from './news';
import { appendRecord } from './record-log';
import { circles, invites, members } from './schema/circles';
import { points } from './schema/points';

export async function unseatMember({ tx, circle }: LockedCircle, memberId: string): Promise<void> {
  await tx.delete(members).where(eq(members.id, memberId));
  await tx.delete(points).where(eq(points.memberId, memberId));
  // They may know the open codes.
  await tx.delete(invites).where(eq(invites.circleId, circle.id));
  // Someone who is gone should not go on overriding another member's pause.
  await tx
    .update(members)
    .set({ lostBy: null })
    .where(and(eq(members.circleId, circle.id), eq(members.lostBy, memberId)));
}

/** The leaver must not choose the next key, so the rotation is left to those who stay. */
export async function leaveCircle(locked: LockedByMember): Promise<void> {
  const { tx, circle, me } = locked;
  await unseatMember(locked, me.id);
  await publish(tx, { kind: 'change', circleId: circle.id });

  const earliest = locked.members.find((member) => member.id !== me.id);
  if (!earliest) {
    await tx.delete(circles).where(eq(circles.id, circle.id));
    return;
  }
  await tx.update(members).set({ role: 'creator' }).where(eq(members.id, earliest.id));
  await tx.update(circles).set({ keyIsWithLeaver: true }).where(eq(circles.id, circle.id));
}

export async function setLost(
  locked: LockedByMember,
  memberId: string,
  { isLost, notice }: LostChange,
): Promise<void> {
  const { tx, circle, me } = locked;
  const owner = locked.members.find((member) => member.id === memberId);
  if (!owner) throw new Refusal('not_found', 'That person is no longer in this circle.');
  if (isLost === (owner.lostBy !== null)) return;

  if (isLost && owner.id === me.id) {
    throw new Refusal('not_allowed', 'Only another member can mark your phone lost.');
  }
  if (!isLost && me.id !== owner.id && me.id !== owner.lostBy) {
    throw new Refusal('not_allowed', 'Only its owner or whoever marked it lost can mark it found.');
  }

  requireCurrentKey(notice.envelope, circle.keyVersion);
  const appended = await appendRecord(locked, me.id, { ...notice, type: 'lost', push: 'high' });
  if (!appended) throw new Refusal('bad_request', 'That record id is taken.');
  await tx
    .update(members)
    .set({ lostBy: isLost ? me.id : null })
    .where(eq(members.id, memberId));
  await publish(tx, { kind: 'change', circleId: circle.id });
}
