import { MINUTE_MS } from '@homeport/shared';
import { deleteExpiredChallenges } from '../db/devices';
import { deleteExpiredInvites } from '../db/invites';
import type { Job } from './run-jobs';

export const deleteExpired: Job = {
  name: 'delete expired challenges and invites',
  intervalMs: 10 * MINUTE_MS,

  async run({ db, clock }) {
    await deleteExpiredChallenges(db, clock.now());
    await deleteExpiredInvites(db, clock.now());
  },
};
