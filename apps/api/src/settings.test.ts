import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';

const GOOD = { DATABASE_URL: 'postgres://db/homeport', INVITE_SECRET: 'x'.repeat(32) };

describe('readSettings', () => {
  it('lists every bad setting at once', () => {
    const { problems } = readSettings({ PORT: 'eighty' });

    expect(problems.map((problem) => problem.split(':')[0]).sort()).toEqual([
      'DATABASE_URL',
      'INVITE_SECRET',
      'PORT',
    ]);
  });

  it('reads a list of proxies as people type it', () => {
    const { settings } = readSettings({ ...GOOD, TRUSTED_PROXIES: 'Loopback, 10.0.0.0/8 ::1,' });

    expect(settings.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8', '::1']);
  });

  it.each(['true', '0.0.0.0/0'])('refuses to trust %s as a proxy', (TRUSTED_PROXIES) => {
    expect(readSettings({ ...GOOD, TRUSTED_PROXIES }).problems).toHaveLength(1);
  });

  it('takes a blank setting as not set', () => {
    expect(readSettings({ ...GOOD, PORT: ' ' }).settings.PORT).toBe(8080);
  });
});
