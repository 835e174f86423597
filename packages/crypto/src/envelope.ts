import type { RecordType } from '@homeport/shared';
import { base64 } from '@scure/base';
import { openBox, sealBox } from './box';
import { bytesToJson, jsonToBytes } from './json-bytes';
import { joinBytes, SIGNATURE_BYTES, type Primitives } from './primitives';

// format (1 byte) | key version (4) | nonce (12) | padded ciphertext | tag (16) | signature (64)
const FORMAT = 1;
const HEADER_BYTES = 5;
const HEADER_CHARS = 8;
const PAD_TO_BYTES = 256;
const SPACE = 0x20;

/** Where an envelope belongs. Under any other label it does not open. */
export interface EnvelopeLabel {
  type: RecordType | 'point';
  circleId: string;
  id: string;
  senderId: string;
}

export interface SealingKeys {
  keyVersion: number;
  circleKey: Uint8Array;
  signSecret: Uint8Array;
}

export function sealEnvelope(
  primitives: Primitives,
  label: EnvelopeLabel,
  body: unknown,
  keys: SealingKeys,
): string {
  const bound = boundData(label, keys.keyVersion);
  const box = sealBox(primitives, keys.circleKey, pad(jsonToBytes(body)), bound);
  const signature = primitives.sign(keys.signSecret, joinBytes(bound, box));
  return base64.encode(joinBytes(header(keys.keyVersion), box, signature));
}

/** The one thing that the server reads of an envelope. Gives nothing for an unknown format. */
export function keyVersionOf(envelope: string): number | undefined {
  const start = base64.decode(envelope.slice(0, HEADER_CHARS));
  if (start.length < HEADER_BYTES || start[0] !== FORMAT) return undefined;
  return start.slice(1, HEADER_BYTES).reduce((version, byte) => version * 256 + byte, 0);
}

export interface OpenedEnvelope {
  body: unknown;
  /** Every member has the circle's key, so only the signature says which of them wrote it. */
  isSignedBy(signKey: string): boolean;
}

export function openEnvelope(
  primitives: Primitives,
  label: EnvelopeLabel,
  envelope: string,
  circleKeys: ReadonlyMap<number, Uint8Array>,
): OpenedEnvelope | undefined {
  const keyVersion = keyVersionOf(envelope);
  if (keyVersion === undefined) return undefined;
  const circleKey = circleKeys.get(keyVersion);
  if (!circleKey) return undefined;

  const bytes = base64.decode(envelope);
  const box = bytes.slice(HEADER_BYTES, -SIGNATURE_BYTES);
  const signature = bytes.slice(-SIGNATURE_BYTES);
  const bound = boundData(label, keyVersion);
  const plain = openBox(primitives, circleKey, box, bound);
  if (!plain) return undefined;

  return {
    body: readBody(plain),
    isSignedBy: (signKey) =>
      primitives.verify(base64.decode(signKey), joinBytes(bound, box), signature),
  };
}

function header(keyVersion: number): Uint8Array {
  const bytes = Uint8Array.of(FORMAT, 0, 0, 0, 0);
  new DataView(bytes.buffer).setUint32(1, keyVersion);
  return bytes;
}

function boundData(label: EnvelopeLabel, keyVersion: number): Uint8Array {
  return jsonToBytes([FORMAT, keyVersion, label.type, label.circleId, label.id, label.senderId]);
}

/** Length would give away speed and battery. JSON ignores the trailing spaces. */
function pad(json: Uint8Array): Uint8Array {
  const padded = new Uint8Array(Math.ceil(json.length / PAD_TO_BYTES) * PAD_TO_BYTES).fill(SPACE);
  padded.set(json);
  return padded;
}

/** One member's garbled envelope must not stop the others from reading on. */
function readBody(plain: Uint8Array): unknown {
  try {
    return bytesToJson(plain);
  } catch {
    return undefined;
  }
}
