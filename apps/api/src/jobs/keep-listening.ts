import { SECOND_MS } from '@homeport/shared';
import type { Job } from './run-jobs';

export const keepListening: Job = {
  name: 'listen for news',
  intervalMs: SECOND_MS,
  run: ({ feed }) => feed.keepListening(),
};
