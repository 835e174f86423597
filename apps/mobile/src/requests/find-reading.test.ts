import { moveBy } from '@homeport/shared';
import { expect, it } from 'vitest';
import { findReading } from './find-reading';

const ME = { lat: 44, lon: -87, accuracyM: 10 };

function readingOf(metres, accuracyM = 10) {
  return findReading(ME, { ...moveBy(ME, metres, 90), accuracyM });
}

it('points at someone within 1 km', () => {
  expect(readingOf(990)).toMatchObject({ verdict: 'pointing', bearingDeg: expect.closeTo(90, 1) });
});

it('is too far beyond 1 km', () => {
  expect(readingOf(1010).verdict).toBe('tooFar');
});

it('is nearby within the GPS error', () => {
  expect(readingOf(12).verdict).toBe('nearby');
});

it("is nearby from further off when the other phone's fix is poor", () => {
  expect(readingOf(55, 60).verdict).toBe('nearby');
});
