import { Refusal, type NewRecord } from '@homeport/shared';
import type { LockedByMember } from './circle-lock';
import { deleteHoldsOfPlace } from './holds';
import { requireCurrentKey, requireKnownKey } from './key-version';
import { publish } from './news';
import { appendRecord, hasRecord, readPlaceIds } from './record-log';
import { findLimits } from './subscriptions';

/** Stores a record from a member's outbox, if the rules of its type allow. */
export async function putRecord(locked: LockedByMember, record: NewRecord): Promise<void> {
  if (record.type === 'rotation' || record.type === 'lost') {
    throw new Refusal('bad_request', `A ${record.type} record has its own route.`);
  }

  const requireKey = record.type === 'alert' ? requireKnownKey : requireCurrentKey;
  requireKey(record.envelope, locked.circle.keyVersion);
  const isNewPlaceEdit = record.type === 'place' && !(await hasRecord(locked, record.id));
  if (isNewPlaceEdit) await admitPlaceEdit(locked, record);
  const appended = await appendRecord(locked, locked.me.id, record);
  if (appended) await publish(locked.tx, { kind: 'record', circleId: locked.circle.id, appended });
}

async function admitPlaceEdit(locked: LockedByMember, { subject }: NewRecord): Promise<void> {
  if (!subject || subject.effect === 'note') {
    throw new Refusal('bad_request', 'A place record must set or close a place.');
  }
  if (subject.effect === 'set') await requireRoomForPlace(locked, subject.id);
  await deleteHoldsOfPlace(locked, subject.id);
}

/** A place that exists can always be edited, also after a subscription has ended. */
async function requireRoomForPlace(
  { tx, circle, now }: LockedByMember,
  placeId: string,
): Promise<void> {
  const placeIds = await readPlaceIds(tx, circle.id);
  if (placeIds.includes(placeId)) return;
  const limits = await findLimits(tx, circle.id, now);
  if (placeIds.length >= limits.places) throw new Refusal('too_many_places');
}
