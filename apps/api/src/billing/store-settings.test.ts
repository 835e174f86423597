import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@homeport/shared';
import { afterAll, describe, expect, it } from 'vitest';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { createStoreVerifiers, LIVE_STORES } from './store-verifiers';
import { makeAuthority } from './testing/certificates';
import { verifyReceipt } from './verify-receipt';

const folder = mkdtempSync(join(tmpdir(), 'homeport-stores-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(content) {
  const path = join(folder, randomUUID());
  writeFileSync(path, content);
  return path;
}

function newKey(type, options) {
  return generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
}

const RSA_KEY = newKey('rsa', { modulusLength: 2048 });
const REQUIRED = { DATABASE_URL: 'postgres://localhost/homeport', INVITE_SECRET: 'x'.repeat(32) };

const APP_STORE = {
  APP_STORE_BUNDLE_ID: 'app.homeport',
  APP_STORE_ISSUER_ID: randomUUID(),
  APP_STORE_KEY_ID: 'ABCDE12345',
  APP_STORE_KEY_FILE: fileWith(newKey('ec', { namedCurve: 'P-256' })),
  APP_STORE_ROOT_FILE: fileWith((await makeAuthority()).root.raw),
};

const GOOGLE_PLAY = {
  GOOGLE_PLAY_PACKAGE: 'app.homeport',
  GOOGLE_PLAY_KEY_FILE: fileWith(
    JSON.stringify({
      client_email: 'relay@example.com',
      private_key: RSA_KEY,
      token_uri: 'https://example.com/token',
    }),
  ),
};

function startWith(env) {
  const logLines = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const parts = { clock: systemClock, log, logLines };
  const { settings } = readSettings({ ...REQUIRED, ...env });
  return { ...parts, verifiers: createStoreVerifiers(settings, LIVE_STORES, parts) };
}

function badNamesIn(env) {
  const { problems } = readSettings({ ...REQUIRED, ...env });
  return problems.map((problem) => problem.split(':')[0]).sort();
}

describe('a server with no store', () => {
  it('says so at start', () => {
    expect(startWith({}).logLines).toEqual([
      expect.stringContaining('unavailable on iOS'),
      expect.stringContaining('unavailable on Android'),
    ]);
  });

  it.each(['app_store', 'google_play'])('refuses a receipt of %s', async (store) => {
    const verifying = verifyReceipt(startWith({}), { store, token: 'anything' });

    await expect(verifying).rejects.toThrow('Subscriptions are unavailable.');
  });
});

describe("the stores' settings", () => {
  it.each([
    ['app_store', APP_STORE],
    ['google_play', GOOGLE_PLAY],
  ])('can set up %s alone', (store, env) => {
    expect(Object.keys(startWith(env).verifiers)).toEqual([store]);
  });

  it('name what is missing from a store that is half set up', () => {
    expect(badNamesIn({ GOOGLE_PLAY_PACKAGE: 'app.homeport' })).toEqual(['GOOGLE_PLAY_KEY_FILE']);
  });

  it('list every problem at once, among those of other settings', () => {
    const env = {
      ...APP_STORE,
      APP_STORE_KEY_ID: ' ',
      APP_STORE_KEY_FILE: fileWith(RSA_KEY),
      APP_STORE_ROOT_FILE: join(folder, 'missing.cer'),
      PORT: 'eighty',
    };

    expect(badNamesIn(env)).toEqual([
      'APP_STORE_KEY_FILE',
      'APP_STORE_KEY_ID',
      'APP_STORE_ROOT_FILE',
      'PORT',
    ]);
  });

  it('never quote a key that was given in place of its path', () => {
    const verdict = readSettings({ ...REQUIRED, ...APP_STORE, APP_STORE_KEY_FILE: RSA_KEY });

    expect(verdict.problems).toEqual([expect.not.stringContaining('PRIVATE KEY')]);
  });
});
