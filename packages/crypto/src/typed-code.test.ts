import { describe, expect, it } from 'vitest';
import { primitives } from './testing/node-primitives';
import { formatCode, randomCode, readCode } from './typed-code';

describe('readCode', () => {
  it.each([
    ['in lower case', 'b8k071s5'],
    ['with spaces', '  B8K0 71S5\n'],
    ['with a dash', 'B8K0-71S5'],
    ['with a long dash', 'B8K0–71S5'],
    ['with O for 0', 'B8KO71S5'],
    ['with l for 1', 'B8K07lS5'],
    ['in full-width letters', 'Ｂ８Ｋ０７１Ｓ５'],
    ['inside a pasted message', 'Anna-Lena: Join my circle within 24 hours: B8K0-71S5.'],
  ])('reads a code %s', (_, typed) => {
    expect(readCode(typed, 8)).toBe('B8K071S5');
  });

  it('finds nothing in a code that is too short', () => {
    expect(readCode('B8K0-71S', 8)).toBeUndefined();
  });

  it('reads back a long code as it is shown', () => {
    const code = randomCode(primitives, 16);

    expect(readCode(formatCode(code), 16)).toBe(code);
  });
});
