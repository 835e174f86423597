import { moveBy } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { mergeHelp } from './merge-help';

const FIRST = { kind: 'hospital', name: 'Mercy Hospital', lat: 38.9, lon: -77, sources: [0] };

const mergedWith = (metres, other, first = {}) =>
  mergeHelp([
    { ...FIRST, ...first },
    { ...FIRST, ...moveBy(FIRST, metres, 90), sources: [1], ...other },
  ]);

describe('merging help places', () => {
  it('credits both sources of one site', () => {
    expect(mergedWith(200, { name: 'MedStar Mercy Hospital' })).toMatchObject([
      { sources: [0, 1] },
    ]);
  });

  it('knows a renamed site by its phone number', () => {
    const renamed = { name: 'Northside', phone: '(202) 555-0100' };

    expect(mergedWith(200, renamed, { phone: '+12025550100' })).toHaveLength(1);
  });

  it('believes the first source where they differ', () => {
    const merged = mergedWith(0, { hasEmergencyRoom: true }, { hasEmergencyRoom: false });

    expect(merged).toMatchObject([{ hasEmergencyRoom: false }]);
  });

  it('prefers a real address to a nearby one', () => {
    const merged = mergedWith(0, { address: '1 Elm Street' }, { address: 'Near Oak Street' });

    expect(merged).toMatchObject([{ address: '1 Elm Street' }]);
  });

  it.each([
    ['a namesake across town', 2000, {}],
    ['a neighbour of another name', 200, { name: 'County General' }],
    [
      "the children's hospital next door",
      50,
      { name: "Mercy Children's Hospital", specialty: "Children's" },
    ],
    ["the hospital's own pharmacy", 0, { kind: 'pharmacy' }],
  ])('keeps apart %s', (_, metres, other) => {
    expect(mergedWith(metres, other)).toHaveLength(2);
  });
});
