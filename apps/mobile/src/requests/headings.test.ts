import { describe, expect, it } from 'vitest';
import {
  compassPointOf,
  headingOfRotation,
  shortestTurnDeg,
  sideOf,
  toMagneticDeg,
} from './headings';

const JUNE_2026 = Date.UTC(2026, 5, 1);

function turn(degrees, [x, y, z]) {
  const half = (degrees * Math.PI) / 360;
  const sin = Math.sin(half);
  return { qw: Math.cos(half), qx: x * sin, qy: y * sin, qz: z * sin };
}

/** A phone turned to a heading, then tilted about one of its own axes. */
function held(headingDeg, tiltDeg, axis) {
  const a = turn(-headingDeg, [0, 0, 1]);
  const b = turn(tiltDeg, axis);
  return {
    qw: a.qw * b.qw - a.qz * b.qz,
    qx: a.qw * b.qx - a.qz * b.qy,
    qy: a.qw * b.qy + a.qz * b.qx,
    qz: a.qw * b.qz + a.qz * b.qw,
  };
}

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [725, 0, -5],
  [-90, 80, 170],
])('turns from %i° to %i° by %i°', (from, to, by) => {
  expect(shortestTurnDeg(from, to)).toBe(by);
});

describe('the heading of a phone that faces 250°', () => {
  it.each([
    ['flat', 0, [1, 0, 0]],
    ['raised to be read', 50, [1, 0, 0]],
    ['tipped past upright', 100, [1, 0, 0]],
    ['rolled to one side', 40, [0, 1, 0]],
  ])('is right with the phone %s', (_, tiltDeg, axis) => {
    expect(headingOfRotation(held(250, tiltDeg, axis))).toBeCloseTo(250);
  });
});

it.each([
  ['left of the needle in Seattle', { lat: 47.61, lon: -122.33 }, -15],
  ['right of the needle in Boston', { lat: 42.36, lon: -71.06 }, 14],
])('puts true north %s', (_, spot, degrees) => {
  expect(toMagneticDeg(0, spot, JUNE_2026)).toBeCloseTo(degrees, 0);
});

it.each([
  [350, 'Ahead'],
  [90, 'To your right'],
  [-170, 'Behind you'],
  [270, 'To your left'],
])('words an arrow at %i° as "%s"', (angleDeg, words) => {
  expect(sideOf(angleDeg)).toBe(words);
});

it('calls a bearing just short of 360° north', () => {
  expect(compassPointOf(355)).toBe('north');
});
