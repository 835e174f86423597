import { MINUTE_MS, moveBy } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { endDueTs, isOver } from './drive-rule';
import { driveAfter, road, START_TS } from './testing/road';

const isDrivingAfter = (fixes) => driveAfter(fixes)?.detectedTs !== undefined;
const VAGUE = { accuracyM: 800, speedMps: -1 };

describe('driving starts', () => {
  it('after 2 min above 7 m/s', () => {
    const fixes = road([[180, 7.1]]);

    expect(driveAfter(fixes).detectedTs).toBe(fixes[0].ts + 2 * MINUTE_MS);
  });

  it('from fixes 450 m and 30 s apart for 3 min with speed -1', () => {
    expect(isDrivingAfter(road([[180, 15, { speedMps: -1 }]], { everyS: 30 }))).toBe(true);
  });

  it('in spite of red lights', () => {
    expect(
      isDrivingAfter(
        road([
          [50, 12],
          [90, 0],
          [50, 12],
          [90, 0],
          [50, 12],
        ]),
      ),
    ).toBe(true);
  });
});

describe('driving does not start', () => {
  it('at 7 m/s', () => {
    expect(isDrivingAfter(road([[600, 7]]))).toBe(false);
  });

  it('from spurts that are 3 min apart', () => {
    expect(
      isDrivingAfter(
        road([
          [100, 12],
          [181, 0],
          [100, 12],
        ]),
      ),
    ).toBe(false);
  });

  it('from vague fixes', () => {
    expect(isDrivingAfter(road([[600, 15, { accuracyM: 150 }]]))).toBe(false);
  });

  it('from a speed that a still phone keeps repeating', () => {
    expect(isDrivingAfter(road([[600, 0, { speedMps: 15 }]]))).toBe(false);
  });

  it('from one stray fix between slow reports', () => {
    const [before, stray, after] = road([[450, 0]], { everyS: 150 });

    expect(isDrivingAfter([before, { ...stray, ...moveBy(stray, 3000, 0) }, after])).toBe(false);
  });
});

describe('driving ends', () => {
  it('after 3 min below 2 m/s', () => {
    expect(
      isDrivingAfter(
        road([
          [180, 15],
          [181, 1.9],
        ]),
      ),
    ).toBe(false);
  });

  it('3 min after one fix at 0 that no other follows', () => {
    const fixes = road(
      [
        [600, 15],
        [30, 0],
      ],
      { everyS: 30 },
    );

    expect(endDueTs(driveAfter(fixes))).toBe(fixes.at(-1).ts + 3 * MINUTE_MS);
  });

  it('in a garage where every fix is vague', () => {
    expect(
      isDrivingAfter(
        road([
          [180, 15],
          [181, 0, VAGUE],
        ]),
      ),
    ).toBe(false);
  });

  it("when the phone's clock is set back", () => {
    expect(isOver(driveAfter(road([[180, 15]])), START_TS)).toBe(true);
  });
});

describe('driving goes on', () => {
  it('through a wait of just under 3 min', () => {
    expect(
      isDrivingAfter(
        road([
          [180, 15],
          [179, 0],
          [10, 15],
        ]),
      ),
    ).toBe(true);
  });

  it('through a crawl at 2 m/s', () => {
    expect(
      isDrivingAfter(
        road([
          [180, 15],
          [600, 2],
        ]),
      ),
    ).toBe(true);
  });

  it('through vague fixes from further and further down the road', () => {
    expect(
      isDrivingAfter(
        road([
          [180, 15],
          [600, 25, VAGUE],
        ]),
      ),
    ).toBe(true);
  });
});
