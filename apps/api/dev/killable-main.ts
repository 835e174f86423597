import { once } from 'node:events';
import { createRelay } from '../src/create-relay';
import { migrateDatabase, openDatabase } from '../src/db/database';
import { createLog } from '../src/log';
import { createDevParts } from './dev-parts';
import { createJumpingClock } from './jumping-clock';
import { MIGRATIONS_FOLDER } from './local-postgres';

// Each message from the parent process is the time. The first one starts the server.
const clock = createJumpingClock(Date.now());
process.on('message', (ts: number) => clock.jump(Math.max(0, ts - clock.now())));
process.on('disconnect', () => process.exit());
await once(process, 'message');

const [databaseUrl = ''] = process.argv.slice(2);
const log = createLog('silent');
const db = openDatabase(databaseUrl, log);
await migrateDatabase(db, MIGRATIONS_FOLDER);
const api = await createRelay(createDevParts(db, clock, log));
process.send?.(await api.listen({ host: '127.0.0.1', port: 0 }));
