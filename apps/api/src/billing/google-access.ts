import { MINUTE_MS, SECOND_MS, type Clock } from '@homeport/shared';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { ServiceAccount } from './store-settings';

const ASSERTION_LIFE_MS = 5 * MINUTE_MS;
const RENEW_EARLY_MS = 5 * MINUTE_MS;

const Grant = z.object({ access_token: z.string(), expires_in: z.number() });

/** Gives a function that gives the service account's access token, and keeps it while it lasts. */
export function createGoogleAccess(
  { email, key, tokenUrl }: ServiceAccount,
  clock: Clock,
): (signal: AbortSignal) => Promise<string> {
  let held = { token: '', renewAt: 0 };

  function signAssertion(): Promise<string> {
    return new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(email)
      .setAudience(tokenUrl)
      .setIssuedAt(new Date(clock.now()))
      .setExpirationTime(new Date(clock.now() + ASSERTION_LIFE_MS))
      .sign(key);
  }

  return async (signal) => {
    if (clock.now() < held.renewAt) return held.token;

    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await signAssertion(),
    });
    const response = await fetch(tokenUrl, { method: 'POST', body, signal });
    if (!response.ok) throw new Error(`Google answered the service account ${response.status}`);

    const { access_token: token, expires_in: lifeS } = Grant.parse(await response.json());
    held = { token, renewAt: clock.now() + lifeS * SECOND_MS - RENEW_EARLY_MS };
    return token;
  };
}
