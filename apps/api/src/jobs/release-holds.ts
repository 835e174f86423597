import { SECOND_MS } from '@homeport/shared';
import { settleDueHold } from '../db/hold-release';
import type { Job } from './run-jobs';

export const releaseHolds: Job = {
  name: 'release held alerts',
  intervalMs: SECOND_MS,

  async run({ db, clock, announce }, stopping) {
    while (!stopping.aborted) {
      const settled = await settleDueHold(db, clock.now());
      if (!settled) return;
      if (settled.released) await announce.record(settled.circleId, settled.released);
    }
  },
};
