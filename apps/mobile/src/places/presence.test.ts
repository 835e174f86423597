import { moveBy, SECOND_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { judgeFix, loseTrack } from './presence';

const HOME = { id: 'home', lat: 44.27, lon: -87.62, radiusM: 100 };
const at = (metres, accuracyM = 10, speedMps = 0) => ({
  ...moveBy(HOME, metres, 90),
  accuracyM,
  speedMps,
});
const times = (count, ...fixes) => Array(count).fill(fixes).flat();

function follow(fixes, { places = [HOME], everyS = 30, presences = {} } = {}) {
  const events = [];
  for (const [index, fix] of fixes.entries()) {
    const verdict = judgeFix(presences, places, { ...fix, ts: index * everyS * SECOND_MS });
    presences = verdict.presences;
    events.push(...verdict.events);
  }
  return { presences, events };
}

function alertsFor(fixes, options = {}) {
  const { events } = follow(fixes, options);
  return events.filter(({ wasSeen }) => wasSeen).map(({ type, placeId }) => `${type} ${placeId}`);
}

describe('arriving', () => {
  it('takes two consecutive points inside', () => {
    expect(alertsFor([at(3000), at(90), at(80)])).toEqual(['arrive home']);
  });

  it('is not decided by one point', () => {
    expect(alertsFor([at(300), at(90), at(300), at(90)])).toEqual([]);
  });

  it('is not decided by a burst of fixes within seconds', () => {
    expect(alertsFor([at(300), ...times(5, at(90)), at(300)], { everyS: 1 })).toEqual([]);
  });

  it('is not decided by vague fixes', () => {
    expect(alertsFor([at(3000), at(40, 3000), at(40, 3000)])).toEqual([]);
  });

  it('is not what a car does by driving through', () => {
    const drive = [-900, -450, 0, 450, 900].map((metres) => at(metres, 10, 15));

    expect(alertsFor(drive, { places: [{ ...HOME, radiusM: 500 }] })).toEqual([]);
  });

  it('happens once in an hour of hovering at the edge', () => {
    const hovering = times(30, at(95, 15), at(95, 15), at(108, 15), at(108, 15));

    expect(alertsFor([at(3000), ...hovering])).toEqual(['arrive home']);
  });
});

describe('leaving', () => {
  it('takes two points outside that move on', () => {
    expect(alertsFor([at(0), at(200), at(300)])).toEqual(['leave home']);
  });

  it('is not decided by vague fixes', () => {
    expect(alertsFor([at(0), at(180, 300), at(180, 300), at(10)])).toEqual([]);
  });

  it('is not decided by sharp fixes that drift just over the edge', () => {
    expect(alertsFor([at(0), ...times(60, at(120, 4))])).toEqual([]);
  });

  it('is not decided by a few minutes at one wrong position', () => {
    expect(alertsFor([at(0), ...times(8, at(400, 25)), at(0), at(0)])).toEqual([]);
  });

  it('is decided by five minutes at one position outside', () => {
    expect(alertsFor([at(0), at(400), at(400)], { everyS: 300 })).toEqual(['leave home']);
  });

  it('comes before the arrival at another place', () => {
    const places = [{ ...at(900), id: 'gym', radiusM: 100 }, HOME];

    expect(alertsFor([at(0), at(900), at(900)], { places })).toEqual(['leave home', 'arrive gym']);
  });
});

describe('two small places next door to each other', () => {
  const places = [
    { ...HOME, radiusM: 50 },
    { ...at(72), id: 'gran', radiusM: 50 },
  ];

  it('give no event for fixes that are less sharp than they are', () => {
    expect(alertsFor([at(-150), at(0), at(0), at(55, 60), at(55, 60)], { places })).toEqual([
      'arrive home',
    ]);
  });

  it('are told apart by sharp fixes', () => {
    expect(alertsFor([at(0), at(72), at(72)], { places })).toEqual(['arrive gran']);
  });
});

describe('a crossing that the phone did not see', () => {
  it('puts someone at a new place without an alert', () => {
    expect(follow([at(0), at(0)]).events).toMatchObject([{ type: 'arrive', wasSeen: false }]);
  });

  it('takes someone out of a place that was moved without an alert', () => {
    const { presences } = follow([at(0)]);

    const { events } = follow([at(0)], { presences, places: [{ ...HOME, ...at(900) }] });

    expect(events).toMatchObject([{ type: 'leave', wasSeen: false }]);
  });

  it('gives no alert after a pause', () => {
    const presences = loseTrack(follow([at(3000)]).presences);

    expect(alertsFor([at(0), at(0)], { presences })).toEqual([]);
  });
});
