import { expect, it } from 'vitest';
import { sizeInG } from './acceleration-units';

it('takes a reading from iOS as g', () => {
  expect(sizeInG({ x: 0, y: -0.6, z: -0.8 }, 'ios')).toBeCloseTo(1);
});

it('takes a reading from Android as m/s²', () => {
  expect(sizeInG({ x: 0, y: 5.88, z: 7.85 }, 'android')).toBeCloseTo(1);
});
