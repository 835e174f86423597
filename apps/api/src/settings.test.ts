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

  it('takes a blank setting as not set', () => {
    expect(readSettings({ ...GOOD, PORT: ' ' }).settings.PORT).toBe(8080);
  });
});
