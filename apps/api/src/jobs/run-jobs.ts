import { MINUTE_MS, repeat, type Cancel } from '@homeport/shared';
import type { Api, Relay } from '../relay';

const RETRY_INTERVAL_MS = MINUTE_MS;

export interface Job {
  name: string;
  intervalMs: number;
  /** A long job checks `stopping` between its batches. */
  run(relay: Relay, stopping: AbortSignal): Promise<void>;
}

/** Runs each job at start and then on its interval, never twice at once. Closing waits for them. */
export function runJobs(api: Api, relay: Relay, jobs: Job[]): void {
  const running = new Map<Job, Promise<void>>();
  const failed = new Set<Job>();
  const stopping = new AbortController();
  let timers: Cancel[] = [];

  function start(job: Job): void {
    if (running.has(job)) return;
    failed.delete(job);
    const run = job
      .run(relay, stopping.signal)
      .catch((error: unknown) => {
        failed.add(job);
        relay.log.error({ error, job: job.name }, 'job failed');
      })
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  api.addHook('onReady', async () => {
    jobs.forEach(start);
    timers = jobs.map((job) => repeat(relay.clock, job.intervalMs, () => start(job)));
    timers.push(repeat(relay.clock, RETRY_INTERVAL_MS, () => failed.forEach(start)));
  });

  api.addHook('onClose', async () => {
    stopping.abort();
    for (const cancel of timers) cancel();
    await Promise.all(running.values());
  });
}
