import { BLOCK_DEG, cellKey, cellOf, moveBy, packBlock } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { labelIn } from './label';

// At the corner of four blocks.
const HOUSE = { street: 'Elm Street', number: '9 1/2', lat: 38.94501, lon: -77.07999 };
const BLOCK = cellOf(HOUSE, BLOCK_DEG);
const CELL = {
  blocks: { [cellKey(BLOCK)]: packBlock(BLOCK, [HOUSE]) },
  towns: [{ name: 'Elmton', lat: HOUSE.lat, lon: HOUSE.lon }],
};

describe('the label of a spot', () => {
  it.each([
    [48, '9 1/2 Elm Street'],
    [52, 'Near Elm Street'],
    [148, 'Near Elm Street'],
    [152, 'Near Elmton'],
    [31_000, undefined],
  ])('%d m from the only house is %s', (metres, label) => {
    expect(labelIn(CELL, moveBy(HOUSE, metres, 225))).toBe(label);
  });
});
