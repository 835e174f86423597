import { describe, expect, it } from 'vitest';
import { isUsableSealKey, openDeviceSeal, sealToDevice } from './device-seal';
import { newDevice, primitives } from './testing/node-primitives';

const ada = newDevice();
const secret = primitives.randomBytes(32);
const sealed = sealToDevice(primitives, ada.publicKeys.sealKey, secret);

describe('a device seal', () => {
  it('opens on the device that it was made for', () => {
    expect(openDeviceSeal(primitives, ada, sealed)).toEqual(secret);
  });

  it('opens on no other device', () => {
    expect(openDeviceSeal(primitives, newDevice(), sealed)).toBeUndefined();
  });

  it('cannot be made for the all-zero key', () => {
    expect(isUsableSealKey(primitives, new Uint8Array(32))).toBe(false);
  });
});
