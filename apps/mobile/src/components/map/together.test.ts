import { moveBy } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { pinIndexesOf } from './together';

const east = (metres) => moveBy({ lat: 44, lon: -87 }, metres, 90);

describe('pinIndexesOf', () => {
  it('gives one pin to people in one house', () => {
    expect(pinIndexesOf([east(0), east(500), east(15)])).toEqual([0, 1, 0]);
  });

  it('pins no one far from where they are, however people line up', () => {
    expect(pinIndexesOf([east(0), east(35), east(70)])).toEqual([0, 0, 2]);
  });

  it('keeps someone with no position off the pins of others', () => {
    expect(pinIndexesOf([east(0), undefined])).toEqual([0, 1]);
  });
});
