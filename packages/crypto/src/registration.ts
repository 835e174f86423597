import type { Registration } from '@homeport/shared';
import { base64 } from '@scure/base';
import type { DeviceKeys } from './device-keys';
import { jsonToBytes } from './json-bytes';
import type { Primitives } from './primitives';

function signedPart(claim: Omit<Registration, 'signature'>): Uint8Array {
  return jsonToBytes(['homeport registration', claim.challenge, claim.deviceId, claim.sealKey]);
}

export function signRegistration(
  primitives: Primitives,
  device: DeviceKeys,
  challenge: string,
): Registration {
  const claim = { deviceId: device.deviceId, challenge, ...device.publicKeys };
  const signature = primitives.sign(device.signSecret, signedPart(claim));
  return { ...claim, signature: base64.encode(signature) };
}

export function isGenuineRegistration(primitives: Primitives, claim: Registration): boolean {
  const signKey = base64.decode(claim.signKey);
  return primitives.verify(signKey, signedPart(claim), base64.decode(claim.signature));
}
