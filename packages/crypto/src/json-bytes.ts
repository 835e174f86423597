import { utf8 } from '@scure/base';

export function jsonToBytes(value: unknown): Uint8Array {
  return utf8.decode(JSON.stringify(value));
}

export function bytesToJson(bytes: Uint8Array): unknown {
  return JSON.parse(utf8.encode(bytes));
}
