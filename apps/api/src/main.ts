import { fileURLToPath } from 'node:url';
import { systemClock } from '@homeport/shared';
import closeWithGrace from 'close-with-grace';
import { createStoreVerifiers, LIVE_STORES } from './billing/store-verifiers';
import { createRelay } from './create-relay';
import { migrateDatabase, openDatabase } from './db/database';
import { loadBundled } from './gazetteer/import/load-bundled';
import { createLog } from './log';
import { createGatewaySender } from './push/gateway-sender';
import { readSettings } from './settings';

const verdict = readSettings(process.env);
if ('problems' in verdict) {
  console.error(['Homeport cannot start. Fix these settings:', ...verdict.problems].join('\n  '));
  process.exit(1);
}

const { settings } = verdict;
const log = createLog(settings.LOG_LEVEL);
const db = openDatabase(settings.DATABASE_URL, log);
await migrateDatabase(db, fileURLToPath(new URL('migrations', import.meta.url)));

const api = await createRelay({
  db,
  log,
  settings,
  clock: systemClock,
  verifiers: createStoreVerifiers(settings, LIVE_STORES, { clock: systemClock, log }),
  pushSender: createGatewaySender(db, log, settings),
});
const address = await api.listen({ host: settings.HOST, port: settings.PORT });
log.info({ address }, 'listening');

closeWithGrace({ logger: false }, async ({ err: error }) => {
  if (error) log.error({ error }, 'stopping after an error');
  await api.close();
  await db.$client.end();
});

await loadBundled(db, fileURLToPath(new URL('data', import.meta.url)), log);
