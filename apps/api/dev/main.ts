import { fileURLToPath } from 'node:url';
import { systemClock } from '@homeport/shared';
import { createRelay } from '../src/create-relay';
import { migrateDatabase, openDatabase } from '../src/db/database';
import { loadBundled } from '../src/gazetteer/import/load-bundled';
import { createLog } from '../src/log';
import { createDevParts } from './dev-parts';
import { loadSampleTown } from './load-sample-town';
import { developmentUrl, ensureDatabaseOrExit, MIGRATIONS_FOLDER } from './local-postgres';
import { withSandboxStores } from './sandbox-stores';

const url = developmentUrl();
await ensureDatabaseOrExit(url);

const log = createLog('info');
const db = openDatabase(url.href, log);
await migrateDatabase(db, MIGRATIONS_FOLDER);
await loadSampleTown(db);

const parts = createDevParts(db, systemClock, log);
const api = await createRelay(withSandboxStores(parts, process.env));
parts.pushSender.addReplayRoute(api);
const port = Number(process.env.PORT ?? 8080);
await api.listen({ host: process.env.HOST ?? '127.0.0.1', port });
console.log(`Server: http://localhost:${port}`);

await loadBundled(db, fileURLToPath(new URL('../data', import.meta.url)), log);
