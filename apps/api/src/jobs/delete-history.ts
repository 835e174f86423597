import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, historyKeptFromTs } from '@homeport/shared';
import { pointHistory, recordHistory, type HistoryTable } from '../db/old-history';
import type { Relay } from '../relay';
import type { Job } from './run-jobs';

/** Each deleted row rewrites a page. Flat out, that fills the disk's queue and delays every commit. */
const REST_PER_WORK = 3;

export const deleteHistory: Job = {
  name: 'delete old history',
  intervalMs: DAY_MS,

  async run(relay, stopping) {
    await sweep(relay, pointHistory, stopping);
    await sweep(relay, recordHistory, stopping);
    if (!stopping.aborted) relay.log.info('old history deleted');
  },
};

/** One small statement at a time, so that live traffic never waits behind it. */
async function sweep(
  { db, clock }: Relay,
  table: HistoryTable,
  stopping: AbortSignal,
): Promise<void> {
  let owner = await table.nextOwner(db);
  while (owner && !stopping.aborted) {
    const now = clock.now();
    const keptFromTs = owner.circleId ? historyKeptFromTs(owner.subscription, now) : now;
    const startMs = performance.now();
    const hasMore = await table.deleteBatch(db, owner.id, keptFromTs);
    await sleep(REST_PER_WORK * (performance.now() - startMs));
    if (!hasMore) owner = await table.nextOwner(db, owner.id);
  }
}
