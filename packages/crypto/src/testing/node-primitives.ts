import crypto from 'node:crypto';
import { deviceKeysFrom } from '../device-keys';
import { nodeStylePrimitives } from '../node-style-primitives';

export const primitives = nodeStylePrimitives(crypto, (bytes) => Buffer.from(bytes));

export function newDevice() {
  return deviceKeysFrom(primitives, primitives.randomBytes(32));
}
