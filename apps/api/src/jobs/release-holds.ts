import { SECOND_MS } from '@homeport/shared';
import { settleDueHold } from '../db/hold-release';
import type { Job } from './run-jobs';

export const releaseHolds: Job = {
  name: 'release held alerts',
  intervalMs: SECOND_MS,

  async run({ db, clock }, stopping) {
    while (!stopping.aborted) {
      if (!(await settleDueHold(db, clock.now()))) return;
    }
  },
};
