import { describe, expect, it } from 'vitest';
import { historyKeptFromTs, tierOf } from './tiers';
import { DAY_MS, HOUR_MS } from './time';

const NOW = 1000;
const active = { payerMemberId: 'ada', productId: 'monthly', expiresAt: 2000, status: 'active' };

describe('tierOf', () => {
  it('is free with no subscription', () => {
    expect(tierOf(null, NOW)).toBe('free');
  });

  it('is paid while the subscription runs', () => {
    expect(tierOf(active, NOW)).toBe('pro');
  });

  it('counts grace as paid', () => {
    expect(tierOf({ ...active, status: 'grace' }, NOW)).toBe('pro');
  });

  it('is free once the paid period is over', () => {
    expect(tierOf({ ...active, expiresAt: NOW }, NOW)).toBe('free');
  });

  it('stays paid while news of a renewal is on its way', () => {
    expect(tierOf({ ...active, willRenew: true }, active.expiresAt + HOUR_MS)).toBe('pro');
  });

  it('is free once a renewal is a day overdue', () => {
    expect(tierOf({ ...active, willRenew: true }, active.expiresAt + DAY_MS)).toBe('free');
  });

  it('is free when the store ends the subscription early', () => {
    expect(tierOf({ ...active, status: 'expired' }, NOW)).toBe('free');
  });
});

describe('historyKeptFromTs', () => {
  const expired = { ...active, status: 'expired' };
  const daysKept = (subscription, now) => (now - historyKeptFromTs(subscription, now)) / DAY_MS;

  it('keeps one day with no subscription', () => {
    expect(daysKept(null, NOW)).toBe(1);
  });

  it('keeps 30 days in the week after expiry', () => {
    expect(daysKept(expired, expired.expiresAt + 6 * DAY_MS)).toBe(30);
  });

  it('keeps one day once that week is over', () => {
    expect(daysKept(expired, expired.expiresAt + 7 * DAY_MS)).toBe(1);
  });
});
