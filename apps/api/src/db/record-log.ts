import { TRUST_TYPES, type Appended, type NewRecord, type RecordType } from '@homeport/shared';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { LockedCircle } from './circle-lock';
import { queuePushes } from './push-jobs';
import { circles } from './schema/circles';
import { records } from './schema/records';

export function standingRecords(circleId: string, type: RecordType): SQL | undefined {
  return and(eq(records.circleId, circleId), eq(records.type, type), sql`${records.isStanding}`);
}

export async function hasRecord({ tx, circle }: LockedCircle, id: string): Promise<boolean> {
  return (await tx.$count(records, and(eq(records.circleId, circle.id), eq(records.id, id)))) > 0;
}

/** Adds one record to the end of the circle's log. A repeated id adds nothing. */
export async function appendRecord(
  locked: LockedCircle,
  senderId: string,
  incoming: NewRecord,
): Promise<Appended | undefined> {
  const { tx, circle, now } = locked;
  const { id, type, envelope, subject } = incoming;
  if (await hasRecord(locked, id)) return undefined;

  const previousTs = circle.lastRecordTs;
  const record = { id, type, envelope, senderId, ts: Math.max(now, previousTs + 1) };
  const isStanding = TRUST_TYPES.includes(type) || (await applyToSubject(locked, incoming));
  await tx
    .insert(records)
    .values({ ...record, circleId: circle.id, subjectId: subject?.id, isStanding });
  await tx.update(circles).set({ lastRecordTs: record.ts }).where(eq(circles.id, circle.id));
  circle.lastRecordTs = record.ts;
  await queuePushes(locked, incoming, senderId);
  return { record, previousTs };
}

/** Retires what the record replaces, and says whether it stands itself. */
async function applyToSubject(
  { tx, circle }: LockedCircle,
  { type, subject }: NewRecord,
): Promise<boolean> {
  if (!subject) return false;
  const ofSubject = and(standingRecords(circle.id, type), eq(records.subjectId, subject.id));
  if (subject.effect === 'note') return (await tx.$count(records, ofSubject)) > 0;

  await tx.update(records).set({ isStanding: false }).where(ofSubject);
  return subject.effect === 'set';
}
