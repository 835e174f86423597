import { SECOND_MS, type NewRecord, type PushPriority } from '@homeport/shared';
import { and, asc, eq, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { pushKindOf } from '../push/push-policy';
import type { LockedCircle } from './circle-lock';
import type { Database } from './database';
import { devices } from './schema/devices';
import { pushJobs } from './schema/push-jobs';

const BATCH_SIZE = 100;
/** Longer than any send. A job whose server died while sending it comes due again after this. */
const CLAIM_MS = 20 * SECOND_MS;

export type PushJob = typeof pushJobs.$inferSelect;

/** If the record asks for a push, queues one for each member whose phone can take it. */
export async function queuePushes(
  { tx, members, now }: LockedCircle,
  record: NewRecord,
  exceptMemberId?: string,
): Promise<void> {
  if (!record.push) return;
  const deviceIds = members
    .filter(({ id }) => id !== exceptMemberId)
    .map(({ deviceId }) => deviceId);
  const reachable = await tx
    .select({ deviceId: devices.id })
    .from(devices)
    .where(and(inArray(devices.id, deviceIds), isNotNull(devices.pushToken)));
  if (reachable.length === 0) return;

  const job = { recordId: record.id, kind: pushKindOf(record), priority: record.push };
  await tx
    .insert(pushJobs)
    .values(reachable.map(({ deviceId }) => ({ ...job, deviceId, failures: 0, dueTs: now })))
    // An SOS has the same id in each of its sender's circles.
    .onConflictDoNothing();
}

/** No two instances claim the same job, and none holds a lock while it sends. */
export function claimDuePushes(
  db: Database,
  priority: PushPriority,
  now: number,
): Promise<PushJob[]> {
  const { deviceId, recordId, dueTs } = pushJobs;
  const due = db
    .select({ deviceId, recordId })
    .from(pushJobs)
    .where(and(eq(pushJobs.priority, priority), lte(dueTs, now)))
    .orderBy(asc(dueTs))
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(pushJobs)
    .set({ dueTs: now + CLAIM_MS })
    .where(inArray(sql`(${deviceId}, ${recordId})`, due))
    .returning();
}

function theJob({ deviceId, recordId }: PushJob): SQL | undefined {
  return and(eq(pushJobs.deviceId, deviceId), eq(pushJobs.recordId, recordId));
}

export async function postponePush(db: Database, job: PushJob, dueTs: number): Promise<void> {
  await db
    .update(pushJobs)
    .set({ failures: job.failures + 1, dueTs })
    .where(theJob(job));
}

export async function deletePush(db: Database, job: PushJob): Promise<void> {
  await db.delete(pushJobs).where(theJob(job));
}
