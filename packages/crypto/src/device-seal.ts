import { base64, utf8 } from '@scure/base';
import { openBox, sealBox } from './box';
import type { DeviceKeys } from './device-keys';
import { joinBytes, KEY_BYTES, type Primitives } from './primitives';

const PURPOSE = 'homeport device seal';

/** Seals a secret so that only the device with this X25519 key can open it. */
export function sealToDevice(primitives: Primitives, sealKey: string, secret: Uint8Array): string {
  const recipient = base64.decode(sealKey);
  const ephemeralSecret = primitives.randomBytes(KEY_BYTES);
  const ephemeral = primitives.x25519PublicKey(ephemeralSecret);
  const parties = joinBytes(ephemeral, recipient);
  const shared = primitives.x25519SharedSecret(ephemeralSecret, recipient);
  const key = primitives.hkdf(shared, parties, utf8.decode(PURPOSE));
  return base64.encode(joinBytes(ephemeral, sealBox(primitives, key, secret, parties)));
}

export function openDeviceSeal(
  primitives: Primitives,
  device: DeviceKeys,
  sealed: string,
): Uint8Array | undefined {
  const bytes = base64.decode(sealed);
  const ephemeral = bytes.slice(0, KEY_BYTES);
  if (!isUsableSealKey(primitives, ephemeral)) return undefined;
  const parties = joinBytes(ephemeral, base64.decode(device.publicKeys.sealKey));
  const shared = primitives.x25519SharedSecret(device.sealSecret, ephemeral);
  const key = primitives.hkdf(shared, parties, utf8.decode(PURPOSE));
  return openBox(primitives, key, bytes.slice(KEY_BYTES), parties);
}

/** X25519 refuses a few public keys. A member who used one could block every rotation. */
export function isUsableSealKey(primitives: Primitives, publicKey: Uint8Array): boolean {
  try {
    primitives.x25519SharedSecret(primitives.randomBytes(KEY_BYTES), publicKey);
    return true;
  } catch {
    return false;
  }
}
