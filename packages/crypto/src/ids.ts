import { v4 } from 'uuid';
import { jsonToBytes } from './json-bytes';
import type { Primitives } from './primitives';

const ID_BYTES = 16;

export function randomId(primitives: Primitives): string {
  return v4({ random: primitives.randomBytes(ID_BYTES) });
}

/** The same id on every phone that derives it from the same parts. */
export function derivedId(primitives: Primitives, ...parts: (string | number)[]): string {
  return v4({ random: primitives.sha256(jsonToBytes(parts)).slice(0, ID_BYTES) });
}
