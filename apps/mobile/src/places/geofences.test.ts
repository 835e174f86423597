import { moveBy } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { regionsFor } from './geofences';

const HERE = { lat: 44.27, lon: -87.62 };
const placeAt = (km) => ({ id: `${km}`, radiusM: 100, ...moveBy(HERE, km * 1000, 0) });

describe('regionsFor', () => {
  it('picks the 20 nearest places', () => {
    const places = Array.from({ length: 40 }, (_, index) => placeAt(40 - index));

    const distancesKm = regionsFor(places, HERE).map(({ id }) => Number(id));

    expect(Math.max(...distancesKm)).toBe(20);
  });
});
