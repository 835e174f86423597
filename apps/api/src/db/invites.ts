import { DAY_MS, MAX_OPEN_INVITES, Refusal, type Joining } from '@homeport/shared';
import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { lockCircle, type LockedByMember } from './circle-lock';
import { seatMember } from './circles';
import type { Database, Queryable } from './database';
import { countOpenInvites, isRotationDue } from './rotations';
import { circles, invites } from './schema/circles';
import { findLimits } from './subscriptions';

const INVITE_LIFE_MS = DAY_MS;

/** Gives the time at which the invite expires. */
export async function createInvite(
  { tx, circle, now }: LockedByMember,
  invite: { lookupHash: string; sealed: string; keyVersion: number },
): Promise<number> {
  if (invite.keyVersion !== circle.keyVersion) throw new Refusal('old_key');
  if (await isRotationDue(tx, circle, now)) throw new Refusal('rotation_due');
  if ((await countOpenInvites(tx, circle.id, now)) >= MAX_OPEN_INVITES) {
    throw new Refusal('too_many_invites');
  }

  const expiresAt = now + INVITE_LIFE_MS;
  const made = await tx
    .insert(invites)
    .values({
      lookupHash: invite.lookupHash,
      sealed: invite.sealed,
      circleId: circle.id,
      expiresAt,
    })
    .onConflictDoNothing();
  if (made.rowCount === 0) throw new Refusal('bad_request', 'That code is taken. Try again.');
  await tx.update(circles).set({ keyWasInInvite: true }).where(eq(circles.id, circle.id));
  return expiresAt;
}

export interface InviteClaim {
  lookupHash: string;
  deviceId: string;
  now: number;
}

/** Unknown, used and expired codes all get the same answer. */
export async function requireInvite(
  db: Queryable,
  { lookupHash, deviceId, now }: InviteClaim,
): Promise<typeof invites.$inferSelect> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.lookupHash, lookupHash),
        gt(invites.expiresAt, now),
        or(isNull(invites.usedBy), eq(invites.usedBy, deviceId)),
      ),
    );
  if (!invite) throw new Refusal('invite_expired');
  return invite;
}

/** A refusal, "Circle is full" included, leaves the invite unspent. */
export function joinCircle(
  db: Database,
  claim: InviteClaim,
  { memberId, card }: Joining,
): Promise<void> {
  const { lookupHash, deviceId, now } = claim;
  return db.transaction(async (tx) => {
    const { circleId } = await requireInvite(tx, claim);
    const locked = await lockCircle(tx, circleId, now);
    // Someone else may have spent it while we waited for the lock.
    const { usedBy } = await requireInvite(tx, claim);
    if (usedBy === deviceId) return;

    if (locked.members.some((member) => member.deviceId === deviceId)) {
      throw new Refusal('already_a_member');
    }
    const limits = await findLimits(tx, circleId, now);
    if (locked.members.length >= limits.members) throw new Refusal('circle_full');

    await seatMember(locked, { deviceId, memberId, card });
    await tx.update(invites).set({ usedBy: deviceId }).where(eq(invites.lookupHash, lookupHash));
  });
}

export async function deleteExpiredInvites(db: Database, now: number): Promise<void> {
  await db.delete(invites).where(lte(invites.expiresAt, now));
}
