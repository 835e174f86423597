import type { PublicKeys } from '@homeport/shared';
import { base64, utf8 } from '@scure/base';
import { derivedId } from './ids';
import type { Primitives } from './primitives';

export interface DeviceKeys {
  deviceId: string;
  publicKeys: PublicKeys;
  sealSecret: Uint8Array;
  signSecret: Uint8Array;
}

/** A device's whole identity follows from one random seed, so the keychain holds one item. */
export function deviceKeysFrom(primitives: Primitives, seed: Uint8Array): DeviceKeys {
  const salt = utf8.decode('homeport device');
  const sealSecret = primitives.hkdf(seed, salt, utf8.decode('seal'));
  const signSecret = primitives.hkdf(seed, salt, utf8.decode('sign'));
  const publicKeys = {
    sealKey: base64.encode(primitives.x25519PublicKey(sealSecret)),
    signKey: base64.encode(primitives.ed25519PublicKey(signSecret)),
  };
  const deviceId = derivedId(primitives, 'device', publicKeys.signKey);
  return { deviceId, publicKeys, sealSecret, signSecret };
}
