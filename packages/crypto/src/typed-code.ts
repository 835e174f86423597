import { base32crockford } from '@scure/base';
import type { Primitives } from './primitives';

const BITS_PER_CHARACTER = 5;
const GROUP_LENGTH = 4;

/** A code for people to read out and type. `length` is a multiple of 8. */
export function randomCode(primitives: Primitives, length: number): string {
  return base32crockford.encode(primitives.randomBytes((length * BITS_PER_CHARACTER) / 8));
}

/** "B8K0-71S5" */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** Finds the code in what someone typed, or in a whole message that they pasted. */
export function readCode(typed: string, length: number): string | undefined {
  const text = typed.normalize('NFKC');
  const moreGroups = length / GROUP_LENGTH - 1;
  const asFormatted = new RegExp(`\\b[0-9A-Z]{4}(?:-[0-9A-Z]{4}){${moreGroups}}\\b`, 'gi');
  // A shared message ends with its code, and a name such as "Anna-Lena" may come before it.
  const candidates = [text, ...(text.match(asFormatted) ?? []).reverse()];
  return candidates.map(tidy).find((code) => code.length === length);
}

function tidy(candidate: string): string {
  return candidate
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
}
