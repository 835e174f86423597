import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { keyVersionOf, openEnvelope, sealEnvelope } from './envelope';
import { newDevice, primitives } from './testing/node-primitives';

const SEEDED = { seed: 2027, numRuns: 200 };
const LABEL = { type: 'alert', circleId: 'circle', id: 'record', senderId: 'ada' };
const ada = newDevice();
const circleKey = primitives.randomBytes(32);

function seal(body) {
  return sealEnvelope(primitives, LABEL, body, {
    keyVersion: 3,
    circleKey,
    signSecret: ada.signSecret,
  });
}

function open(envelope, label = LABEL, key = circleKey) {
  return openEnvelope(primitives, label, envelope, new Map([[3, key]]));
}

describe('an envelope', () => {
  it('opens to whatever was sealed', () => {
    fc.assert(
      fc.property(fc.jsonValue({ stringUnit: 'binary' }), (body) => {
        expect(JSON.stringify(open(seal(body)).body)).toBe(JSON.stringify(body));
      }),
      SEEDED,
    );
  });

  it('is not accepted with any one bit changed', () => {
    const sealed = Buffer.from(seal({ kind: 'sos' }), 'base64');
    fc.assert(
      fc.property(fc.nat(sealed.length - 1), fc.nat(7), (index, bit) => {
        const changed = Buffer.from(sealed);
        changed[index] ^= 1 << bit;
        expect(open(changed.toString('base64'))?.isSignedBy(ada.publicKeys.signKey)).toBeFalsy();
      }),
      SEEDED,
    );
  });

  it('never throws on arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200 }), (tail) => {
        expect(open(Buffer.from([1, 0, 0, 0, 3, ...tail]).toString('base64'))).toBeUndefined();
      }),
      SEEDED,
    );
  });

  it.each(Object.keys(LABEL))('does not open under another %s', (field) => {
    expect(open(seal({}), { ...LABEL, [field]: 'other' })).toBeUndefined();
  });

  it('does not open with another key', () => {
    expect(open(seal({}), LABEL, primitives.randomBytes(32))).toBeUndefined();
  });

  it('is signed by its sender', () => {
    expect(open(seal({})).isSignedBy(ada.publicKeys.signKey)).toBe(true);
  });

  it("cannot pass for another member's", () => {
    expect(open(seal({})).isSignedBy(newDevice().publicKeys.signKey)).toBe(false);
  });

  it('has one length for every short body', () => {
    expect(seal('x'.repeat(250))).toHaveLength(seal('').length);
  });

  it('shows its key version without being opened', () => {
    expect(keyVersionOf(seal({}))).toBe(3);
  });
});
