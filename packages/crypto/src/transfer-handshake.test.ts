import { describe, expect, it } from 'vitest';
import { primitives } from './testing/node-primitives';
import { startHandshake } from './transfer-handshake';

const CODE = 'B8K071S5B8K071S5';

function shakeHands(typedCode = CODE) {
  const old = startHandshake(primitives, 'old', CODE);
  const fresh = startHandshake(primitives, 'new', typedCode);
  return { old: old.finish(fresh.publicKey), fresh: fresh.finish(old.publicKey) };
}

describe('a message of a transfer', () => {
  it('opens on the phone with the same code', () => {
    const { old, fresh } = shakeHands();

    expect(fresh.open(old.seal('keys'))).toBe('keys');
  });

  it('does not open on a phone with another code', () => {
    const { old, fresh } = shakeHands('B8K071S5B8K071S6');

    expect(fresh.open(old.seal('keys'))).toBeUndefined();
  });

  it('does not open when it is sent back to its sender', () => {
    const { old } = shakeHands();

    expect(old.open(old.seal('hello'))).toBeUndefined();
  });

  it('does not open after the one before it was dropped', () => {
    const { old, fresh } = shakeHands();
    old.seal('first');

    expect(fresh.open(old.seal('second'))).toBeUndefined();
  });
});
