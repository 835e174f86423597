import { HOUR_MS, MINUTE_MS, moveBy } from '@homeport/shared';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { dayAround, dayFrom } from './day';
import { findStops } from './stops';

const GYM = { lat: 34.05, lon: -118.24 };

function point(minute, metres, extra = {}) {
  return {
    ...moveBy(GYM, metres, 90),
    ts: minute * MINUTE_MS,
    accuracyM: 10,
    speedMps: 0,
    ...extra,
  };
}

function minutesOfStops(points, untilTs = points.at(-1).ts) {
  return findStops(points, untilTs).map(({ startTs, endTs }) =>
    [startTs, endTs].map((ts) => Math.round(ts / MINUTE_MS)),
  );
}

describe('findStops', () => {
  it('finds five minutes within 100 m', () => {
    expect(minutesOfStops([point(0, 0), point(5, 90)])).toEqual([[0, 5]]);
  });

  it('passes over four minutes', () => {
    expect(minutesOfStops([point(0, 0), point(4, 0), point(5, 500)])).toEqual([]);
  });

  it('finds none on a walk', () => {
    const walk = Array.from({ length: 60 }, (_, index) => point(index / 2, index * 40));

    expect(minutesOfStops(walk)).toEqual([]);
  });

  it('makes one stop of a fix every 15 min for 8 h', () => {
    const night = Array.from({ length: 33 }, (_, index) => point(index * 15, index % 5));

    expect(minutesOfStops(night)).toEqual([[0, 480]]);
  });

  it('counts the silence between two fixes at the gym as staying', () => {
    expect(minutesOfStops([point(0, 0), point(90, 10)])).toEqual([[0, 90]]);
  });

  it('takes the walk to the next fix off a silence', () => {
    expect(minutesOfStops([point(0, 0), point(90, 420)])).toEqual([[0, 85]]);
  });

  it('lets the last stop go on through silence', () => {
    expect(minutesOfStops([point(0, 0)], HOUR_MS)).toEqual([[0, 60]]);
  });

  it('sees no stop where a moving car lost its signal', () => {
    expect(minutesOfStops([point(0, 0, { driving: true, speedMps: 25 })], HOUR_MS)).toEqual([]);
  });

  it('sees no stop in a ride with only vague fixes', () => {
    expect(minutesOfStops([point(0, 0), point(2, 2000, { accuracyM: 300 })], HOUR_MS)).toEqual([]);
  });

  it('keeps a stop whole across a stray fix', () => {
    const points = [point(0, 0), point(3, 0), point(4, 400), point(5, 0), point(8, 0)];

    expect(minutesOfStops(points)).toEqual([[0, 8]]);
  });

  it('joins neighbouring stops that their accuracy cannot tell apart', () => {
    const points = [point(0, 0), point(30, 0), point(31, 170), point(60, 170)];

    expect(minutesOfStops(points.map((it) => ({ ...it, accuracyM: 40 })))).toEqual([[0, 60]]);
  });

  it('keeps neighbouring stops apart when the fixes are sharp', () => {
    const points = [point(0, 0), point(30, 0), point(31, 170), point(60, 170)];

    expect(minutesOfStops(points)).toHaveLength(2);
  });

  it('never bridges a pause', () => {
    const points = [point(0, 0), point(10, 0), point(12, 0, { isAfterGap: true }), point(20, 0)];

    expect(minutesOfStops(points)).toEqual([
      [0, 10],
      [12, 20],
    ]);
  });
});

describe('a day', () => {
  const on = (time, metres, extra = {}) => ({ ...point(0, metres, extra), ts: Date.parse(time) });
  const dayOf = (points, time) => dayFrom(points, dayAround(Date.parse(time)), points.at(-1).ts);
  const lateStop = [on('2027-03-10T23:10-08:00', 0), on('2027-03-10T23:40-08:00', 0)];

  afterEach(() => vi.unstubAllEnvs());

  it('lists a late stop in Los Angeles on its local date', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(dayOf(lateStop, '2027-03-10T12:00-08:00').stops).toHaveLength(1);
  });

  it('does not list that stop on its UTC date', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(dayOf(lateStop, '2027-03-11T12:00-08:00').stops).toEqual([]);
  });

  it('starts with the rest of a stop from the night before', () => {
    const { stops } = dayOf([on('2027-03-10T21:00Z', 0), on('2027-03-11T07:30Z', 0)], '2027-03-11');

    expect(stops).toMatchObject([{ beganEarlier: true, startTs: Date.parse('2027-03-11') }]);
  });

  it('says when a stop that goes on was last confirmed', () => {
    const { stops } = dayFrom([point(10, 0)], dayAround(0), 5 * HOUR_MS);

    expect(stops).toMatchObject([{ goesOn: true, lastSeenTs: 10 * MINUTE_MS }]);
  });

  it('draws no line across a pause', () => {
    const points = [
      point(0, 0),
      point(1, 200),
      point(70, 900, { isAfterGap: true }),
      point(71, 1100),
    ];

    expect(dayOf(points, '1970-01-01').paths).toHaveLength(2);
  });
});
