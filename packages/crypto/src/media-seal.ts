import { base64 } from '@scure/base';
import { openBox, sealBox } from './box';
import { randomId } from './ids';
import { jsonToBytes } from './json-bytes';
import { KEY_BYTES, type Primitives } from './primitives';

const FORMAT = 1;

/** All that it takes to fetch and open a photo or a voice note. It travels inside the message. */
export interface MediaRef {
  id: string;
  key: string;
  /** Of the sealed bytes. Every member learns the key, so only this ties the file to its sender. */
  hash: string;
}

export function sealMedia(
  primitives: Primitives,
  plain: Uint8Array,
): { ref: MediaRef; sealed: Uint8Array } {
  const id = randomId(primitives);
  const key = primitives.randomBytes(KEY_BYTES);
  const sealed = sealBox(primitives, key, plain, boundData(id));
  return { ref: { id, key: base64.encode(key), hash: hashOf(primitives, sealed) }, sealed };
}

/** Gives nothing unless these are the very bytes that the sender sealed. */
export function openMedia(
  primitives: Primitives,
  ref: MediaRef,
  sealed: Uint8Array,
): Uint8Array | undefined {
  if (hashOf(primitives, sealed) !== ref.hash) return undefined;
  return openBox(primitives, base64.decode(ref.key), sealed, boundData(ref.id));
}

function hashOf(primitives: Primitives, sealed: Uint8Array): string {
  return base64.encode(primitives.sha256(sealed));
}

function boundData(id: string): Uint8Array {
  return jsonToBytes(['media', FORMAT, id]);
}
