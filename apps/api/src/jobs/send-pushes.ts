import { SECOND_MS, type PushPriority } from '@homeport/shared';
import { claimDuePushes, deletePushes, postponePush, type PushJob } from '../db/push-jobs';
import type { Relay } from '../relay';
import type { Job } from './run-jobs';

const RETRY_DELAYS_MS = [2 * SECOND_MS, 10 * SECOND_MS, 60 * SECOND_MS];

/** Each priority has a job of its own, so that no SOS waits behind chat. */
export const PUSH_JOBS = [sendPushes('high', SECOND_MS / 4), sendPushes('normal', SECOND_MS)];

function sendPushes(priority: PushPriority, intervalMs: number): Job {
  return {
    name: `send ${priority}-priority pushes`,
    intervalMs,

    async run(relay, stopping) {
      while (!stopping.aborted) {
        const jobs = await claimDuePushes(relay.db, priority, relay.clock.now());
        if (jobs.length === 0) return;
        const isOver = await Promise.all(jobs.map((job) => attempt(relay, job)));
        const over = jobs.filter((_, index) => isOver[index]);
        await deletePushes(relay.db, over);
      }
    },
  };
}

/** True if the push was sent, or has had its last try. */
async function attempt({ db, clock, log, pushSender }: Relay, job: PushJob): Promise<boolean> {
  const { deviceId, priority, kind, recordId, failures } = job;
  try {
    await pushSender?.send(deviceId, { priority, kind, ciphertextRef: recordId });
    return true;
  } catch (error) {
    const delayMs = RETRY_DELAYS_MS[failures];
    if (delayMs === undefined) log.error({ error, kind }, 'gave up on a push');
    else await postponePush(db, job, clock.now() + delayMs);
    return delayMs === undefined;
  }
}
