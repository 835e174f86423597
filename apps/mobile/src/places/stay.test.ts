import { moveBy } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { stayFrom } from './stay';

const SCHOOL = { id: 'school', name: 'School', lat: 44.27, lon: -87.62, radiusM: 100 };
const pinAt = (metres, extra = {}) => ({
  ...moveBy(SCHOOL, metres, 0),
  ts: 900,
  accuracyM: 10,
  ...extra,
});

describe('stayFrom', () => {
  it('dates a stay from the arrival', () => {
    const stay = stayFrom([SCHOOL], { school: 100 }, pinAt(50, { stillSinceTs: 800 }));

    expect(stay).toMatchObject({ placeName: 'School', sinceTs: 100 });
  });

  it('outlasts a pin that wanders', () => {
    expect(stayFrom([SCHOOL], { school: 100 }, pinAt(180, { accuracyM: 300 }))).toBeDefined();
  });

  it('ends with a pin that is clearly elsewhere', () => {
    expect(stayFrom([SCHOOL], { school: 100 }, pinAt(900))).toBeUndefined();
  });

  it('believes an arrival that is newer than the pin', () => {
    const stay = stayFrom([SCHOOL], { school: 950 }, pinAt(900, { stillSinceTs: 5 }));

    expect(stay.sinceTs).toBe(950);
  });

  it('goes by a still pin where no arrival is known', () => {
    expect(stayFrom([SCHOOL], {}, pinAt(50, { stillSinceTs: 800 })).sinceTs).toBe(800);
  });

  it('sees none in someone who is passing through', () => {
    expect(stayFrom([SCHOOL], {}, pinAt(50))).toBeUndefined();
  });
});
