import {
  MAX_TRUST_BYTES,
  Refusal,
  TRUST_TYPES,
  type Appended,
  type NewRecord,
  type RecordType,
} from '@homeport/shared';
import { and, eq, inArray, sql, sum, type SQL } from 'drizzle-orm';
import type { LockedCircle } from './circle-lock';
import type { Transaction } from './database';
import { prepared } from './prepared';
import { queuePushes } from './push-jobs';
import { circles } from './schema/circles';
import { records } from './schema/records';

function standingRecords(circleId: string, ...types: RecordType[]): SQL | undefined {
  return and(
    eq(records.circleId, circleId),
    inArray(records.type, types),
    sql`${records.isStanding}`,
  );
}

export async function readPlaceIds(tx: Transaction, circleId: string): Promise<(string | null)[]> {
  const places = await tx
    .select({ id: records.subjectId })
    .from(records)
    .where(standingRecords(circleId, 'place'));
  return places.map(({ id }) => id);
}

const CIRCLE_ID = sql.placeholder('circleId');

const recordById = prepared('record by id', (db) =>
  db
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.circleId, CIRCLE_ID), eq(records.id, sql.placeholder('id')))),
);

const moveEndOfLog = prepared('move end of log', (db) =>
  db
    .update(circles)
    .set({ lastRecordTs: sql`${sql.placeholder('ts')}` })
    .where(eq(circles.id, CIRCLE_ID)),
);

export async function hasRecord({ tx, circle }: LockedCircle, id: string): Promise<boolean> {
  return (await recordById(tx).execute({ circleId: circle.id, id })).length > 0;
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
  if (type === 'card') await requireRoomForCard(locked);

  const previousTs = circle.lastRecordTs;
  const record = { id, type, envelope, senderId, ts: Math.max(now, previousTs + 1) };
  const isStanding = TRUST_TYPES.includes(type) || (await applyToSubject(locked, incoming));
  await tx
    .insert(records)
    .values({ ...record, circleId: circle.id, subjectId: subject?.id, isStanding });
  await moveEndOfLog(tx).execute({ circleId: circle.id, ts: record.ts });
  circle.lastRecordTs = record.ts;
  await queuePushes(locked, incoming, senderId);
  return { record, previousTs };
}

/** A rotation is never refused for room, or a member could block their own removal. */
async function requireRoomForCard({ tx, circle }: LockedCircle): Promise<void> {
  const [used] = await tx
    .select({ bytes: sum(sql`octet_length(${records.envelope})`) })
    .from(records)
    .where(standingRecords(circle.id, ...TRUST_TYPES));
  if (Number(used?.bytes) > MAX_TRUST_BYTES) {
    throw new Refusal('too_large', 'This circle has changed too many times. Start a new one.');
  }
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
