import { fileURLToPath } from 'node:url';
import { systemClock } from '@homeport/shared';
import closeWithGrace from 'close-with-grace';
import { createStoreVerifiers, LIVE_STORES } from './billing/store-verifiers';
import { createRelay } from './create-relay';
import { migrateDatabase, openDatabase, SERVING_LIMITS } from './db/database';
import { loadBundled } from './gazetteer/import/load-bundled';
import { createLog } from './log';
import { createGatewaySender } from './push/gateway-sender';
import { readSettings } from './settings';

function refuseToStart(problems: string[]): never {
  console.error(['Homeport cannot start. Fix these settings:', ...problems].join('\n  '));
  process.exit(1);
}

const verdict = readSettings(process.env);
if ('problems' in verdict) refuseToStart(verdict.problems);

const { settings } = verdict;
const log = createLog(settings.LOG_LEVEL);
const setupDb = openDatabase(settings.DATABASE_URL, log);
try {
  await setupDb.$client.query('select 1');
} catch (error) {
  // A name with several addresses fails once for each.
  const reason = error instanceof AggregateError ? error.errors[0] : error;
  refuseToStart([`DATABASE_URL: cannot connect (${reason})`]);
}
await migrateDatabase(setupDb, fileURLToPath(new URL('migrations', import.meta.url)));

const db = openDatabase(settings.DATABASE_URL, log, SERVING_LIMITS);
const api = await createRelay({
  db,
  log,
  settings,
  clock: systemClock,
  verifiers: createStoreVerifiers(settings, LIVE_STORES, { clock: systemClock, log }),
  pushSender: createGatewaySender(db, log, settings),
});
closeWithGrace({ logger: false }, async ({ err: error }) => {
  if (error) log.error({ error }, 'stopping after an error');
  await api.close();
  await db.$client.end();
});

// After a restart every phone connects at once, which overflows the usual backlog of 511.
const address = await api.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 });
log.info({ address }, 'listening');

// Stopping does not wait for this. A load that is cut short rolls back, and runs at the next start.
await loadBundled(setupDb, fileURLToPath(new URL('data', import.meta.url)), log);
await setupDb.$client.end();
