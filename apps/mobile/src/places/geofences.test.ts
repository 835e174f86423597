import { moveBy } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { regionsFor } from './geofences';

const HERE = { lat: 44.27, lon: -87.62 };
const placeAt = (km, radiusM = 300) => ({ id: `${km}`, radiusM, ...moveBy(HERE, km * 1000, 0) });

describe('regionsFor', () => {
  it('picks the 20 nearest places', () => {
    const places = Array.from({ length: 40 }, (_, index) => placeAt(40 - index));

    const distancesKm = regionsFor(places, HERE).map(({ id }) => Number(id));

    expect(Math.max(...distancesKm)).toBe(20);
  });

  it('widens a small place to what a phone can notice', () => {
    expect(regionsFor([placeAt(1, 50)], HERE)).toMatchObject([{ radiusM: 200 }]);
  });
});
