import { base64, utf8 } from '@scure/base';
import { openBox, sealBox } from './box';
import { bytesToJson, jsonToBytes } from './json-bytes';
import type { Primitives, ScryptCost } from './primitives';

export const INVITE_CODE_LENGTH = 8;

/** A code has only 40 bits, so each guess at one has to be slow. */
export const INVITE_COST: ScryptCost = { N: 2 ** 16, r: 8, p: 4 };

export interface InviteKeys {
  /** What the server files the invite under. It never sees the code. */
  lookupId: string;
  wrappingKey: Uint8Array;
}

/** The salt is the UTC date, so guesses made for one day are of no use on the next. */
export async function deriveInviteKeys(
  primitives: Primitives,
  code: string,
  ts: number,
  cost: ScryptCost,
): Promise<InviteKeys> {
  const salt = utf8.decode(`homeport invite ${new Date(ts).toISOString().slice(0, 10)}`);
  const secret = await primitives.scrypt(utf8.decode(code), salt, cost);
  return {
    lookupId: base64.encode(primitives.hkdf(secret, salt, utf8.decode('lookup'))),
    wrappingKey: primitives.hkdf(secret, salt, utf8.decode('wrap')),
  };
}

export function sealInvite(primitives: Primitives, keys: InviteKeys, contents: unknown): string {
  const bound = base64.decode(keys.lookupId);
  return base64.encode(sealBox(primitives, keys.wrappingKey, jsonToBytes(contents), bound));
}

export function openInvite(primitives: Primitives, keys: InviteKeys, sealed: string): unknown {
  const bound = base64.decode(keys.lookupId);
  const plain = openBox(primitives, keys.wrappingKey, base64.decode(sealed), bound);
  return plain && bytesToJson(plain);
}
