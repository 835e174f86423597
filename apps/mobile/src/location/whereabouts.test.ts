import { END_OF_TIME, HOUR_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { formatClock } from '../words/format';
import { whereaboutsLine } from './whereabouts';

const now = Date.parse('2027-03-10T20:00Z');
const sinceTs = now - 2 * HOUR_MS;
const fresh = { ts: now, accuracyM: 10, battery: 60, speedMps: 0, stillSinceTs: sinceTs };
const grey = { ...fresh, ts: now - HOUR_MS };
const lineFor = (known) =>
  whereaboutsLine({ state: 'active', pausedUntil: 0, now, position: fresh, ...known });

describe('whereaboutsLine', () => {
  it('says since when a still member has been there', () => {
    expect(lineFor({})).toBe(`Here since ${formatClock(sinceTs)}`);
  });

  it('gives the address of a stop that is no saved place', () => {
    expect(lineFor({ address: '7 Mill Lane' })).toBe(`7 Mill Lane since ${formatClock(sinceTs)}`);
  });

  it('names a saved place', () => {
    expect(lineFor({ stay: { placeName: 'School', sinceTs } })).toBe(
      `At School since ${formatClock(sinceTs)}`,
    );
  });

  it('calls a vague position approximate', () => {
    expect(lineFor({ position: { ...fresh, accuracyM: 300 } })).toMatch(/^Approximate/);
  });

  it('says nothing of where a paused member is', () => {
    expect(
      lineFor({ state: 'paused', pausedUntil: END_OF_TIME, stay: { placeName: 'School' } }),
    ).toBe('Until resumed');
  });

  it('blames a grey pin on a battery that was low', () => {
    expect(lineFor({ position: { ...grey, battery: 3 } })).toBe('Battery was at 3%');
  });

  it('says that location was turned off', () => {
    expect(lineFor({ locationAccess: 'off' })).toBe('Location turned off');
  });

  it('says that a grey pin had not moved', () => {
    expect(lineFor({ position: grey })).toBe(`Not moved since ${formatClock(sinceTs)}`);
  });
});
