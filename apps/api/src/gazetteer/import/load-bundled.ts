import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Database } from '../../db/database';
import { allSources, type Source } from '../../db/gazetteer-sources';
import { importFile, isImportable, sourceOf } from './import-file';
import type { Progress } from './region';
import { saveWorldTowns, WORLD_TOWNS, WORLD_TOWNS_FILE } from './world-towns';

/**
 * Loads the towns of the world and the files in the data folder, where they are new or changed.
 * A failure is logged and not thrown, because alerts must flow whatever is wrong with a map.
 */
export async function loadBundled(db: Database, folder: string, log: Logger): Promise<void> {
  async function load(file: string, work: (progress: Progress) => Promise<void>): Promise<void> {
    try {
      await work((step, share) => share === undefined && log.info({ file, step }, 'gazetteer'));
    } catch (error) {
      log.error({ error, file }, 'could not load into the gazetteer');
    }
  }

  await load(WORLD_TOWNS_FILE, (progress) => loadWorldTowns(db, progress));
  await load(folder, async () => {
    for (const file of (await readdir(folder)).filter(isImportable).sort()) {
      await load(file, (progress) => loadFile(db, join(folder, file), progress));
    }
  });
}

export async function loadWorldTowns(db: Database, progress: Progress): Promise<void> {
  const fingerprint = await fingerprintOf(WORLD_TOWNS_FILE);
  if (await isLoaded(db, { ...WORLD_TOWNS, fingerprint })) return;
  progress('Loading the towns of the world');
  await saveWorldTowns(db, fingerprint);
}

async function loadFile(db: Database, path: string, progress: Progress): Promise<void> {
  const options = { fingerprint: await fingerprintOf(path), progress };
  if (!(await isLoaded(db, sourceOf(path, options)))) await importFile(db, path, options);
}

/** What was imported by hand counts too, so that a restart never undoes it. */
async function isLoaded(db: Database, { format, name, fingerprint }: Source): Promise<boolean> {
  const saved = (await allSources(db)).find((it) => it.format === format && it.name === name);
  return saved?.fingerprint === null || saved?.fingerprint === fingerprint;
}

async function fingerprintOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}
