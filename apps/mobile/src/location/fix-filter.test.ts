import { HOUR_MS, moveBy, SECOND_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { filtered, road, START_TS } from '../driving/testing/road';
import { filterFix } from './fix-filter';

function at(seconds, eastM, reported = {}) {
  const spot = moveBy({ lat: 44, lon: -87 }, eastM, 90);
  return { ...spot, ts: START_TS + seconds * SECOND_MS, accuracyM: 10, ...reported };
}

const secondsKept = (...fixes) => filtered(fixes).map(({ ts }) => (ts - START_TS) / SECOND_MS);
const lastSpeed = (fixes) => filtered(fixes).at(-1).speedMps;

describe('the filter drops', () => {
  it.each([
    ['a repeated fix', at(10, 0)],
    ['an older fix', at(5, 0)],
    ['a fix at (0, 0)', at(1e6, 0, { lat: 0, lon: 0 })],
    ['a fix with no latitude', at(20, 0, { lat: NaN })],
    ['a fix with no time', at(20, 0, { ts: NaN })],
    ['a fix that iOS marks invalid', at(20, 0, { accuracyM: -1 })],
    ['an impossible jump', at(20, 50_000)],
  ])('%s', (_, fix) => {
    expect(secondsKept(at(10, 0), fix)).toEqual([10]);
  });

  it('a jump that is only delivered twice', () => {
    expect(secondsKept(at(0, 0), at(10, 50_000), at(10, 50_000))).toEqual([0]);
  });
});

describe('the filter keeps', () => {
  it('the fix that follows a jump', () => {
    expect(secondsKept(at(0, 0), at(10, 50_000), at(20, 5))).toEqual([0, 20]);
  });

  it('a jump that persists', () => {
    expect(secondsKept(at(0, 0), at(10, 900_000), at(20, 900_005))).toEqual([0, 20]);
  });

  it('a vague fix', () => {
    expect(secondsKept(at(0, 0), at(1, 400, { accuracyM: 500 }))).toEqual([0, 1]);
  });

  it('a fix that follows one dated in the future', () => {
    const { state } = filterFix({}, at(1e8, 0), START_TS);

    expect(filterFix(state, at(30, 0), START_TS + HOUR_MS).fix).toBeDefined();
  });

  it("a fix that follows the phone's clock being set back", () => {
    const { state } = filterFix({}, at(3600, 0), START_TS + HOUR_MS);

    expect(filterFix(state, at(0, 0), START_TS).fix).toBeDefined();
  });
});

describe('speed', () => {
  it("is the phone's own where it has one", () => {
    expect(lastSpeed([at(0, 0), at(30, 450, { speedMps: 9 })])).toBe(9);
  });

  it.each([undefined, -1, 0])(
    'comes from the positions when a moving phone says %s',
    (speedMps) => {
      expect(lastSpeed([at(0, 0), at(30, 450, { speedMps })])).toBeCloseTo(15, 1);
    },
  );

  it('is 0 as soon as the position agrees', () => {
    expect(
      lastSpeed(
        road([
          [10, 20],
          [1, 0],
        ]),
      ),
    ).toBe(0);
  });

  it('shows through fixes that are closer together than their accuracy', () => {
    const fixes = road([[60, 10, { speedMps: -1, accuracyM: 65 }]], { everyS: 6 });

    expect(lastSpeed(fixes)).toBeCloseTo(10, 1);
  });

  it('is not made of scatter', () => {
    const scattered = Array.from({ length: 60 }, (_, s) => at(s, (s % 2) * 60, { accuracyM: 65 }));

    expect(Math.max(...filtered(scattered).map((fix) => fix.speedMps))).toBeLessThan(2);
  });
});

it('takes a battery of -1 for unknown', () => {
  expect(filtered([at(0, 0, { battery: -1 })])[0].battery).toBeNull();
});
