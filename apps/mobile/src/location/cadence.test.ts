import { describe, expect, it } from 'vitest';
import { uploadIntervalMs } from './cadence';

const STILL = { isLive: false, isLost: false, isMoving: false };

describe('uploadIntervalMs', () => {
  it.each([
    ['a still phone', {}, 300],
    ['a moving phone', { isMoving: true }, 30],
    ['a lost phone, moving or not', { isLost: true, isMoving: true }, 120],
    ['a phone that is followed live, lost or not', { isLive: true, isLost: true }, 5],
  ])('suits %s', (_, situation, seconds) => {
    expect(uploadIntervalMs({ ...STILL, ...situation })).toBe(seconds * 1000);
  });
});
