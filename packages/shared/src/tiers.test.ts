import { describe, expect, it } from 'vitest';
import { tierOf } from './tiers';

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

  it('is free when the store ends the subscription early', () => {
    expect(tierOf({ ...active, status: 'expired' }, NOW)).toBe('free');
  });
});
