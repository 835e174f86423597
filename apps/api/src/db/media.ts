import { DAY_MS, MEDIA_QUOTA, MEGABYTE, Refusal, type MediaKind } from '@homeport/shared';
import { and, count, eq, gt, sum, type SQL } from 'drizzle-orm';
import type { Caller, LockedByMember } from './circle-lock';
import type { Database } from './database';
import { readRoster, requireSeat } from './rosters';
import { media } from './schema/media';
import { findLimits } from './subscriptions';

const QUOTA_USED =
  `A circle can send ${MEDIA_QUOTA.files} photos and voice notes, or ` +
  `${MEDIA_QUOTA.bytes / MEGABYTE} MB of them, in ${MEDIA_QUOTA.days} days. Try again another day.`;

interface Upload {
  id: string;
  kind: MediaKind;
  sealed: Buffer;
}

function withId(circleId: string, id: string): SQL | undefined {
  return and(eq(media.circleId, circleId), eq(media.id, id));
}

/** A repeated id changes nothing. */
export async function putMedia(
  locked: LockedByMember,
  { id, kind, sealed }: Upload,
): Promise<void> {
  const { tx, circle, now } = locked;
  if ((await tx.$count(media, withId(circle.id, id))) > 0) return;

  if (kind === 'photo' && !(await findLimits(tx, circle.id, now)).photos) {
    throw new Refusal('needs_subscription', 'Photos need a subscription.');
  }
  await requireQuota(locked, sealed.length);
  await tx
    .insert(media)
    .values({ circleId: circle.id, id, ts: now, sizeBytes: sealed.length, sealed });
}

async function requireQuota({ tx, circle, now }: LockedByMember, sizeBytes: number): Promise<void> {
  const [used = { files: 0, bytes: null }] = await tx
    .select({ files: count(), bytes: sum(media.sizeBytes) })
    .from(media)
    .where(and(eq(media.circleId, circle.id), gt(media.ts, now - MEDIA_QUOTA.days * DAY_MS)));
  if (used.files >= MEDIA_QUOTA.files || Number(used.bytes) + sizeBytes > MEDIA_QUOTA.bytes) {
    throw new Refusal('too_large', QUOTA_USED);
  }
}

/** Needs no subscription, so that photos stay after one ends. */
export async function readMedia(db: Database, caller: Caller, id: string): Promise<Buffer> {
  requireSeat(await readRoster(db, caller.circleId), caller.deviceId);
  const [row] = await db
    .select({ sealed: media.sealed })
    .from(media)
    .where(withId(caller.circleId, id));
  if (!row) throw new Refusal('not_found');
  return row.sealed;
}
