import { describe, expect, it } from 'vitest';
import { nextReminderTs } from './birthday-dates';

describe('nextReminderTs', () => {
  it.each([
    ['is 09:00 on the day', { month: 5, day: 14 }, '2027-05-14T08:00', '2027-05-14T09:00'],
    [
      'moves to next year once it has passed',
      { month: 5, day: 14 },
      '2027-05-14T09:00',
      '2028-05-14T09:00',
    ],
    ['puts 29 February on the 28th', { month: 2, day: 29 }, '2027-01-01T00:00', '2027-02-28T09:00'],
    [
      'keeps 29 February in a leap year',
      { month: 2, day: 29 },
      '2028-01-01T00:00',
      '2028-02-29T09:00',
    ],
  ])('%s', (_, birthday, now, expected) => {
    expect(nextReminderTs(birthday, Date.parse(now))).toBe(Date.parse(expected));
  });
});
