import { describe, expect, it } from 'vitest';
import { dueTimes } from './due-times';

const DAILY = { time: '08:30', days: [0, 1, 2, 3, 4, 5, 6], timeZone: 'America/New_York' };

function duesAfter(now, change = {}) {
  const dues = dueTimes({ ...DAILY, ...change }, Date.parse(now));
  return dues.map((ts) => new Date(ts).toISOString().slice(5, 16));
}

describe('dueTimes', () => {
  it('covers the coming week', () => {
    expect(duesAfter('2027-06-01T13:00Z')).toHaveLength(7);
  });

  it("starts today while today's time is still ahead", () => {
    expect(duesAfter('2027-06-01T12:00Z')[0]).toBe('06-01T12:30');
  });

  it("goes by the weekdays of the editor's zone", () => {
    const mondays = { days: [1], timeZone: 'Pacific/Auckland' };

    expect(duesAfter('2027-06-01T00:00Z', mondays)).toEqual(['06-06T20:30']);
  });

  it('handles a zone that is off by part of an hour', () => {
    expect(duesAfter('2027-06-01T00:00Z', { timeZone: 'Asia/Kathmandu' })[0]).toBe('06-01T02:45');
  });

  it('handles the hour after midnight', () => {
    expect(duesAfter('2027-06-01T04:05Z', { time: '00:15' })[0]).toBe('06-01T04:15');
  });

  it('keeps to the clock when it goes forward', () => {
    expect(duesAfter('2027-03-13T00:00Z', { days: [6, 0] })).toEqual([
      '03-13T13:30',
      '03-14T12:30',
    ]);
  });

  it('keeps to the clock when it goes back', () => {
    expect(duesAfter('2027-11-06T00:00Z', { days: [6, 0] })).toEqual([
      '11-06T12:30',
      '11-07T13:30',
    ]);
  });

  it('puts a time that is skipped an hour later', () => {
    expect(duesAfter('2027-03-13T00:00Z', { time: '02:30', days: [0] })).toEqual(['03-14T07:30']);
  });

  it('takes a time that comes twice only once', () => {
    expect(duesAfter('2027-11-06T00:00Z', { time: '01:30', days: [0] })).toEqual(['11-07T05:30']);
  });

  it('gives none for a zone that this phone does not know', () => {
    expect(duesAfter('2027-06-01T00:00Z', { timeZone: 'Mars/Olympus' })).toEqual([]);
  });
});
