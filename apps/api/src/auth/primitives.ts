import crypto from 'node:crypto';
import { nodeStylePrimitives, type Primitives } from '@homeport/crypto';

export const primitives: Primitives = nodeStylePrimitives<crypto.KeyObject, Buffer>(
  crypto,
  (bytes) => Buffer.from(bytes),
);
