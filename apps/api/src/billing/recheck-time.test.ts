import { DAY_MS, HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { recheckTime } from './recheck-time';

const NOW = 1000 * DAY_MS;
const timeFor = (status, leftMs) => recheckTime({ status, expiresAt: NOW + leftMs }, NOW);

describe('recheckTime', () => {
  it('is tomorrow in the middle of a paid period', () => {
    expect(timeFor('active', 20 * DAY_MS)).toBe(NOW + DAY_MS);
  });

  it('is the expiry on the last day', () => {
    expect(timeFor('active', HOUR_MS)).toBe(NOW + HOUR_MS);
  });

  it('is soon while a renewal is overdue', () => {
    expect(timeFor('active', -HOUR_MS)).toBe(NOW + 15 * MINUTE_MS);
  });

  it('is tomorrow once a renewal is days overdue', () => {
    expect(timeFor('active', -2 * DAY_MS)).toBe(NOW + DAY_MS);
  });

  it('is tomorrow for an expired subscription, whose payment may still come', () => {
    expect(timeFor('expired', -HOUR_MS)).toBe(NOW + DAY_MS);
  });

  it('is never for one that is long over', () => {
    expect(timeFor('expired', -101 * DAY_MS)).toBeNull();
  });
});
