import { isGenuineRegistration } from '@homeport/crypto';
import { HOUR_MS, Refusal, Registration } from '@homeport/shared';
import { primitives } from '../auth/primitives';
import { hashToken, newToken } from '../auth/tokens';
import { createChallenge, saveDevice, spendChallenge } from '../db/devices';
import type { Api, Relay } from '../relay';

export function deviceRoutes(api: Api, { db, clock, settings }: Relay): void {
  const config = { rateLimit: { max: settings.REGISTRATIONS_PER_HOUR, timeWindow: HOUR_MS } };

  api.post('/v1/challenges', { config }, async () => ({
    challenge: await createChallenge(db, clock.now()),
  }));

  api.post('/v1/devices', { config, schema: { body: Registration } }, async ({ body }) => {
    const token = newToken();
    const isRegistered =
      isGenuineRegistration(primitives, body) &&
      (await spendChallenge(db, body.challenge, clock.now())) &&
      (await saveDevice(db, body, hashToken(token), clock.now()));
    if (!isRegistered) throw new Refusal('unauthorized', 'This phone could not prove who it is.');
    return { token };
  });
}
