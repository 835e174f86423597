import { DAY_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { stageOf, standingOf } from './standing';

const NOW = 100 * DAY_MS;
const active = { payerMemberId: 'me', status: 'active', willRenew: true, expiresAt: NOW + DAY_MS };

describe('standingOf', () => {
  it.each([
    ['renewing', {}],
    ['ending', { willRenew: false }],
    ['grace', { status: 'grace' }],
    ['ended', { status: 'expired' }],
    ['ended', { willRenew: false, expiresAt: NOW }],
  ])('is %s with %o', (standing, change) => {
    expect(standingOf({ ...active, ...change }, NOW)).toBe(standing);
  });
});

describe('stageOf', () => {
  const circle = { id: 'family', myId: 'me', subscription: null };
  const paid = { circleId: 'family', receipt: { store: 'app_store', token: 'signed' } };

  it('is confirming once the store has been paid', () => {
    expect(stageOf(paid, circle, NOW)).toBe('confirming');
  });

  it('is refused once the server has said no', () => {
    expect(stageOf({ ...paid, refusal: { code: 'receipt_refused' } }, circle, NOW)).toBe('refused');
  });

  it('is nothing once the circle has the purchase, even if the answer was lost', () => {
    expect(stageOf(paid, { ...circle, subscription: active }, NOW)).toBeUndefined();
  });

  it('is nothing in another circle', () => {
    expect(stageOf(paid, { ...circle, id: 'friends' }, NOW)).toBeUndefined();
  });

  it.each([
    ['pending', 1],
    [undefined, 4],
  ])('is %s after %i days of waiting for approval', (stage, days) => {
    const order = { circleId: 'family', pendingSinceTs: NOW - days * DAY_MS };

    expect(stageOf(order, circle, NOW)).toBe(stage);
  });
});
