import { Dirs, FileSystem } from 'react-native-file-access';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { Files } from '../ports/files';

const FOLDER = `${Dirs.CacheDir}/media`;

/** The system may delete the folder at any time. */
async function folder(): Promise<string> {
  if (!(await FileSystem.exists(FOLDER))) await makeFolder();
  return FOLDER;
}

/** Android fails if another call has made it meanwhile. */
async function makeFolder(): Promise<void> {
  try {
    await FileSystem.mkdir(FOLDER);
  } catch (error) {
    if (!(await FileSystem.exists(FOLDER))) throw error;
  }
}

export async function pathOf(name: string): Promise<string> {
  return `${await folder()}/${name}`;
}

export function createFiles(): Files {
  return {
    async read(name) {
      const path = await pathOf(name);
      if (!(await FileSystem.exists(path))) return undefined;
      return toByteArray(await FileSystem.readFile(path, 'base64'));
    },

    async write(name, bytes) {
      await FileSystem.writeFile(await pathOf(name), fromByteArray(bytes), 'base64');
    },

    async remove(name) {
      const path = await pathOf(name);
      if (await FileSystem.exists(path)) await FileSystem.unlink(path);
    },

    names: async () => FileSystem.ls(await folder()),
  };
}
