import { fileURLToPath } from 'node:url';
import { runImporter } from './gazetteer/import/run-importer';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));
await runImporter(process.env.DATABASE_URL?.trim(), migrationsFolder);
