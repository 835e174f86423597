import { HOUR_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { judgeHold } from './arrive-by-rule';

const HELD = { dueTs: 22 * HOUR_MS, isCancelled: false };
const CANCELLED = { ...HELD, isCancelled: true };

describe('an alert that is due at 22:00', () => {
  it.each([
    ['is cancelled by being there at 16:00', HELD, 'inside', 16, 'cancel'],
    ['is not cancelled by being there at 07:00', HELD, 'inside', 7, 'keep'],
    ['is not cancelled by a phone that is unsure', HELD, undefined, 21, 'keep'],
    ['is held again on going out at 19:00', CANCELLED, 'outside', 19, 'holdAgain'],
    ['is not held again on going out at 21:30', CANCELLED, 'outside', 21.5, 'keep'],
  ])('%s', (_, hold, side, hour, verdict) => {
    expect(judgeHold(hold, side, hour * HOUR_MS)).toBe(verdict);
  });
});
