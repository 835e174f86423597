import { describe, expect, it } from 'vitest';
import { backoffMs } from './backoff';

describe('backoffMs', () => {
  it('doubles with each failure', () => {
    expect([0, 1, 2].map((failures) => backoffMs(failures, 1))).toEqual([500, 1000, 2000]);
  });

  it('stops growing at half a minute', () => {
    expect(backoffMs(5000, 1)).toBe(30_000);
  });

  it('is cut by up to half by its jitter', () => {
    expect(backoffMs(2, 0)).toBe(1000);
  });
});
