import { utf8 } from '@scure/base';
import { openBox, sealBox } from './box';
import { isUsableSealKey } from './device-seal';
import { bytesToJson, jsonToBytes } from './json-bytes';
import { joinBytes, KEY_BYTES, type Primitives } from './primitives';

/** A fake peer could guess a short code offline. These 80 bits are out of its reach. */
export const TRANSFER_CODE_LENGTH = 16;

export type TransferSide = 'old' | 'new';

/** Each message is bound to its place in the stream, so none can be dropped, moved or repeated. */
export interface TransferCipher {
  seal(message: unknown): Uint8Array;
  /** Gives nothing unless the other phone has the same code. */
  open(frame: Uint8Array): unknown;
}

export interface TransferHandshake {
  publicKey: Uint8Array;
  finish(theirKey: Uint8Array): TransferCipher | undefined;
}

export function startHandshake(
  primitives: Primitives,
  side: TransferSide,
  code: string,
): TransferHandshake {
  const secretKey = primitives.randomBytes(KEY_BYTES);
  const publicKey = primitives.x25519PublicKey(secretKey);
  const otherSide = side === 'old' ? 'new' : 'old';

  function finish(theirKey: Uint8Array): TransferCipher | undefined {
    if (!isUsableSealKey(primitives, theirKey)) return undefined;
    const secret = joinBytes(primitives.x25519SharedSecret(secretKey, theirKey), utf8.decode(code));
    const parties =
      side === 'old' ? joinBytes(publicKey, theirKey) : joinBytes(theirKey, publicKey);
    const sendingKey = primitives.hkdf(secret, parties, utf8.decode(`homeport from ${side}`));
    const receivingKey = primitives.hkdf(
      secret,
      parties,
      utf8.decode(`homeport from ${otherSide}`),
    );
    let sent = 0;
    let received = 0;

    return {
      seal: (message) => sealBox(primitives, sendingKey, jsonToBytes(message), jsonToBytes(sent++)),
      open(frame) {
        const plain = openBox(primitives, receivingKey, frame, jsonToBytes(received++));
        return plain && bytesToJson(plain);
      },
    };
  }

  return { publicKey, finish };
}
