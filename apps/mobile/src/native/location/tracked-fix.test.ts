import { describe, expect, it } from 'vitest';
import { trackedFix } from './tracked-fix';

const LOCATION = {
  timestamp: '2027-03-01T12:00:00.000Z',
  coords: { latitude: 38.9, longitude: -77.1, accuracy: 12, speed: 3 },
  battery: { level: 0.57, is_charging: false },
};

describe('a location from the tracking library', () => {
  it("becomes a fix in the app's units", () => {
    expect(trackedFix(LOCATION)).toEqual({
      ts: Date.UTC(2027, 2, 1, 12),
      lat: 38.9,
      lon: -77.1,
      accuracyM: 12,
      speedMps: 3,
      battery: 57,
    });
  });

  it('keeps an unknown battery negative', () => {
    expect(trackedFix({ ...LOCATION, battery: { level: -1 } }).battery).toBeLessThan(0);
  });

  it('is no fix while it is only a sample', () => {
    expect(trackedFix({ ...LOCATION, sample: true })).toBeUndefined();
  });

  it('is no fix when it carries an error in place of coordinates', () => {
    expect(trackedFix({ error: 408 })).toBeUndefined();
  });
});
