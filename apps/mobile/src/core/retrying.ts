import type { Cancel } from '@homeport/shared';
import { backoffMs } from './backoff';
import type { Base } from './base';
import { isPassing } from './errors';
import { oneAtATime } from './one-at-a-time';

/**
 * Gives a function that runs `work` now and, after a failure, again and again with backoff.
 * Its promise resolves after the first try, whatever came of it.
 */
export function retrying({ ports, tasks }: Base, work: () => Promise<void>): () => Promise<void> {
  let failures = 0;
  let cancelRetry: Cancel | undefined;

  const attempt = oneAtATime(async () => {
    cancelRetry?.();
    try {
      await work();
      failures = 0;
    } catch (error) {
      if (!isPassing(error)) ports.reportError(error);
      cancelRetry = ports.clock.after(backoffMs(failures++), run);
    }
  });

  function run(): Promise<void> {
    const done = attempt();
    tasks.run(done);
    return done;
  }

  return run;
}
