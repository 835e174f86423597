import { SECOND_MS, type NewRecord, type PushPriority } from '@homeport/shared';
import { and, asc, desc, eq, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import { pushKindOf } from '../push/push-policy';
import type { LockedCircle } from './circle-lock';
import type { Database } from './database';
import { prepared } from './prepared';
import { devices } from './schema/devices';
import { pushJobs } from './schema/push-jobs';

const BATCH_SIZE = 100;
/** Longer than any send. A job whose server died while sending it comes due again after this. */
const CLAIM_MS = 20 * SECOND_MS;

export type PushJob = typeof pushJobs.$inferSelect;

const insertJobs = prepared('insert push jobs', (db) =>
  db
    .insert(pushJobs)
    .select(
      sql`select id, ${sql.placeholder('recordId')}, ${sql.placeholder('kind')},
        ${sql.placeholder('priority')}, 0 as failures, ${sql.placeholder('now')} as due_ts
      from ${devices} where id = any(${sql.placeholder('deviceIds')}) and push_token is not null`,
    )
    // An SOS has the same id in each of its sender's circles.
    .onConflictDoNothing(),
);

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
  const job = { recordId: record.id, kind: pushKindOf(record), priority: record.push };
  await insertJobs(tx).execute({ ...job, deviceIds, now });
}

/** Alerts come first. No two instances claim the same job, and none holds a lock while it sends. */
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
    .orderBy(desc(eq(pushJobs.kind, 'alert')), asc(dueTs))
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

export async function deletePushes(db: Database, jobs: PushJob[]): Promise<void> {
  if (jobs.length > 0) await db.delete(pushJobs).where(or(...jobs.map(theJob)));
}
