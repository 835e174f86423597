import { keyVersionOf } from '@homeport/crypto';
import { Refusal } from '@homeport/shared';

/** Enough for an alert, which must not wait for a new key. Gives the envelope's version. */
export function requireKnownKey(envelope: string, currentVersion: number): number {
  const version = keyVersionOf(envelope);
  if (!version || version > currentVersion) {
    throw new Refusal('bad_request', 'The envelope has an unknown format or key.');
  }
  return version;
}

/** A removed member still holds the older keys. */
export function requireCurrentKey(envelope: string, currentVersion: number): void {
  if (requireKnownKey(envelope, currentVersion) < currentVersion) throw new Refusal('old_key');
}
