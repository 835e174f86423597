import { runImporter } from '../src/gazetteer/import/run-importer';
import { developmentUrl, ensureDatabaseOrExit, MIGRATIONS_FOLDER } from './local-postgres';

// The importer, run from source. It uses DATABASE_URL, or else the database of `npm run dev`.
const url = developmentUrl();

// A database that is named must exist, or a mistyped name would swallow the import.
if (!process.env.DATABASE_URL) await ensureDatabaseOrExit(url);

await runImporter(url.href, MIGRATIONS_FOLDER);
