import { SECOND_MS } from '@homeport/shared';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { dropPushToken, findPushToken, savePushToken } from '../db/push-tokens';
import { outgoingPush } from './push-policy';
import type { PushSender } from './push-sender';
import type { PushSettings } from './push-settings';

const TIMEOUT_MS = 5 * SECOND_MS;
const GONE = 410;

/** Posts each push to the operator's gateway. With none set, it says so and gives no sender. */
export function createGatewaySender(
  db: Database,
  log: Logger,
  { PUSH_GATEWAY_URL: url, PUSH_GATEWAY_SECRET: secret }: PushSettings,
): PushSender | null {
  if (!url) {
    log.warn('PUSH_GATEWAY_URL is not set, so no alert will reach a sleeping iPhone');
    return null;
  }

  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (secret) headers.set('Authorization', `Bearer ${secret}`);

  return {
    register: (token) => savePushToken(db, token),

    async send(deviceId, message) {
      const token = await findPushToken(db, deviceId);
      if (!token) return;

      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(outgoingPush(token, message)),
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.status === GONE) return dropPushToken(db, deviceId, token);
      if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);
    },
  };
}
