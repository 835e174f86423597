import { HOUR_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { addSpike, isSilentCrash, judgeImpact, stopDueTs } from './crash-rule';
import { listenForSpikes } from './spikes';
import { filtered, road } from './testing/road';

const BLOW = [1, 9, 1];
const FALL = Array(30).fill(0.05);
const DROP = [...FALL, 17, 1];
const DEAD_STOP = [[5, 0]];
const CALM_STOP = [
  [1, 12],
  [1, 9],
  [1, 6],
  [1, 3],
  [5, 0],
];

/** Plays readings in g, at 100 Hz, just after a fix. */
function impactAfter(last, readings) {
  let impact;
  const hear = listenForSpikes((isAfterFall) => {
    impact = addSpike(impact, { ts: last.ts, isAfterFall }, last);
  });
  readings.forEach((g, index) => hear({ ts: last.ts + index * 10, g }));
  return impact;
}

function isCrash({ speedMps = 15, readings = BLOW, then = DEAD_STOP }) {
  const fixes = filtered(road([[10, speedMps], ...then]));
  let verdict = { isCrash: false, impact: impactAfter(fixes[9], readings) };
  for (const fix of fixes.slice(10)) if (verdict.impact) verdict = judgeImpact(verdict.impact, fix);
  return verdict.isCrash;
}

describe('a crash is', () => {
  it('a spike of 4 g followed by a stop', () => {
    expect(isCrash({ readings: [1, 4, 1] })).toBe(true);
  });

  it('a blow after which the car slides for 10 s', () => {
    expect(
      isCrash({
        then: [
          [5, 12],
          [5, 6],
          [1, 0],
        ],
      }),
    ).toBe(true);
  });

  it('a free fall with which the speed collapses', () => {
    expect(isCrash({ readings: DROP })).toBe(true);
  });

  it('a blow that then throws the phone to the floor', () => {
    expect(isCrash({ readings: [...BLOW, ...DROP], then: CALM_STOP })).toBe(true);
  });

  it('a stop that shows only in the positions', () => {
    expect(isCrash({ then: [[15, 0, { speedMps: -1 }]] })).toBe(true);
  });
});

describe('a crash is not', () => {
  it('a spike just under 4 g', () => {
    expect(isCrash({ readings: [1, 3.9, 1] })).toBe(false);
  });

  it('a pothole with a stop a minute later', () => {
    expect(isCrash({ then: [[60, 15], ...DEAD_STOP] })).toBe(false);
  });

  it('a knock while waiting at the lights', () => {
    expect(isCrash({ speedMps: 0 })).toBe(false);
  });

  it('a dropped phone with a normal stop 20 s later', () => {
    expect(isCrash({ readings: DROP, then: [[16, 15], ...CALM_STOP] })).toBe(false);
  });

  it('a dropped phone for which the driver pulls over at once', () => {
    expect(isCrash({ readings: DROP, then: CALM_STOP })).toBe(false);
  });

  it('the bounce of a dropped phone', () => {
    const readings = [...DROP, ...Array(40).fill(1), 5, 1];

    expect(isCrash({ readings, then: CALM_STOP })).toBe(false);
  });

  it('a stop that only a vague fix claims', () => {
    expect(
      isCrash({
        then: [
          [1, 0, { accuracyM: 500 }],
          [30, 15],
        ],
      }),
    ).toBe(false);
  });

  it('a moving phone saying 0 for a speed that it does not know', () => {
    expect(isCrash({ then: [[30, 15, { speedMps: 0 }]] })).toBe(false);
  });
});

describe('a GPS that goes quiet', () => {
  const [last, next] = filtered(road([[10, 15]], { everyS: 5 }));
  const isCrashWhenDue = (impact) => isSilentCrash(impact, stopDueTs(impact));

  it('counts as a stop after a blow', () => {
    expect(isCrashWhenDue(impactAfter(last, BLOW))).toBe(true);
  });

  it('does not after a drop', () => {
    expect(isCrashWhenDue(impactAfter(last, DROP))).toBe(false);
  });

  it('does not once it has shown the car driving on', () => {
    expect(isCrashWhenDue(judgeImpact(impactAfter(last, BLOW), next).impact)).toBe(false);
  });

  it('does not when the app next runs an hour later', () => {
    expect(isSilentCrash(impactAfter(last, BLOW), last.ts + HOUR_MS)).toBe(false);
  });
});
