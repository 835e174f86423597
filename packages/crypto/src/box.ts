import { joinBytes, NONCE_BYTES, type Primitives } from './primitives';

/** Encrypts under a random nonce, which goes in front. `bound` is authenticated but not sent. */
export function sealBox(
  primitives: Primitives,
  key: Uint8Array,
  plain: Uint8Array,
  bound: Uint8Array,
): Uint8Array {
  const nonce = primitives.randomBytes(NONCE_BYTES);
  return joinBytes(nonce, primitives.encrypt(key, nonce, plain, bound));
}

/** Gives nothing for a wrong key, other bound data or a changed byte. */
export function openBox(
  primitives: Primitives,
  key: Uint8Array,
  box: Uint8Array,
  bound: Uint8Array,
): Uint8Array | undefined {
  try {
    return primitives.decrypt(key, box.slice(0, NONCE_BYTES), box.slice(NONCE_BYTES), bound);
  } catch {
    return undefined;
  }
}
