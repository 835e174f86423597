import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../src/db/database';
import { findPushToken, savePushToken } from '../src/db/push-tokens';
import { outgoingPush, type OutgoingPush } from '../src/push/push-policy';
import type { PushSender } from '../src/push/push-sender';
import type { Api } from '../src/relay';

export interface FakePushSender extends PushSender {
  /** Every send so far, the failed ones included. */
  attempts: OutgoingPush[];
  /** Sends to these tokens fail. */
  failingTokens: Set<string>;
  /** Adds the route from which a test device collects its pushes. */
  addReplayRoute(api: Api): void;
}

/** Logs each push, and keeps it until its test device asks for it. */
export function createFakePushSender(db: Database, log: Logger): FakePushSender {
  const attempts: OutgoingPush[] = [];
  const failingTokens = new Set<string>();
  let uncollected: OutgoingPush[] = [];

  return {
    attempts,
    failingTokens,
    register: (token) => savePushToken(db, token),

    async send(deviceId, message) {
      const token = await findPushToken(db, deviceId);
      if (!token) return;
      const push = outgoingPush(token, message);
      attempts.push(push);
      if (failingTokens.has(token)) throw new Error('The fake push sender was told to fail');
      log.info({ deviceId, ...message }, 'push');
      uncollected.push(push);
    },

    addReplayRoute(api) {
      const schema = { body: z.object({ token: z.string() }) };
      api.post('/v1/dev/pushes', { schema }, async ({ body }) => {
        const collected = uncollected.filter(({ token }) => token === body.token);
        uncollected = uncollected.filter(({ token }) => token !== body.token);
        return collected;
      });
    },
  };
}
