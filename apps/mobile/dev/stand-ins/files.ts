import type { Files } from '../../src/ports/files';

export interface StandInFiles extends Files {
  contents: Map<string, Uint8Array>;
}

export function createStandInFiles(): StandInFiles {
  const contents = new Map<string, Uint8Array>();
  return {
    contents,
    read: async (name) => contents.get(name),
    async write(name, bytes) {
      contents.set(name, bytes);
    },
    async remove(name) {
      contents.delete(name);
    },
    names: async () => [...contents.keys()],
  };
}
