import { describe, expect, it } from 'vitest';
import { formatDay, formatDistance, formatDuration } from './format';
import { initialOf } from './initial';
import { callLink } from './links';

describe('initialOf', () => {
  it.each([
    ['  ada ', 'A'],
    ['👩🏽‍🚀 Mum', '👩🏽‍🚀'],
    ['ليلى', 'ل'],
  ])('shows a whole character of "%s"', (name, initial) => {
    expect(initialOf(name)).toBe(initial);
  });
});

describe('formatDistance', () => {
  it.each([
    [120, 'de-DE', '120 m'],
    [2450, 'de-DE', '2,5 km'],
    [120, 'en-US', '394 ft'],
    [2450, 'en-US', '1.5 mi'],
  ])('writes %d m for %s', (metres, locale, text) => {
    expect(formatDistance(metres, locale)).toBe(text);
  });
});

describe('formatDay', () => {
  const noon = Date.parse('2027-03-10T12:00');

  it('goes by the calendar, not by the hours since', () => {
    expect(formatDay(Date.parse('2027-03-09T23:00'), noon)).toBe('Yesterday');
  });

  it('names another year', () => {
    expect(formatDay(Date.parse('2026-11-30T12:00'), noon)).toContain('2026');
  });
});

describe('formatDuration', () => {
  it('rounds up into the next hour', () => {
    expect(formatDuration(59.7 * 60_000)).toBe('1 h');
  });
});

describe('callLink', () => {
  it('drops the trunk zero of an international number', () => {
    expect(callLink('+44 (0)20 7946-0000')).toBe('tel:+442079460000');
  });

  it('keeps a plus that was typed inside brackets', () => {
    expect(callLink('(+44) 20 7946 0000')).toBe('tel:+442079460000');
  });

  it('lets nothing but digits into the link', () => {
    expect(callLink('*21*555#?x=y')).toBe('tel:21555');
  });
});
