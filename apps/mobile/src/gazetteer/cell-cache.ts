import { SECOND_MS } from '@homeport/shared';
import type { Base } from '../core/base';
import { isExpected } from '../core/errors';

const MAX_CELLS = 100;
const MAX_CHARS = 4_000_000;
const PATIENCE_MS = 2 * SECOND_MS;

interface Entry {
  key: string;
  chars: number;
  freshUntil: number;
}

interface CellRequest<Cell> {
  key: string;
  download(): Promise<Cell>;
  freshForMs(cell: Cell): number;
}

export interface CellCache {
  /** Downloads a cell that is missing or old. If that fails or is slow, an old one serves. */
  get<Cell>(request: CellRequest<Cell>): Promise<Cell>;
}

/** Keeps the cells that were last used, up to a fixed size. */
export function createCellCache({ stores, clock, tasks }: Base): CellCache {
  const index = stores.saved<{ latestFirst: Entry[] }>('gazetteer', { latestFirst: [] });
  const downloads = new Map<string, Promise<string>>();

  const entries = (): Entry[] => index.getState().latestFirst;
  const storageKey = (key: string): string => `gazetteer/${key}`;

  function putFirst(entry: Entry): void {
    const latestFirst = [entry];
    let chars = entry.chars;
    for (const other of entries().filter(({ key }) => key !== entry.key)) {
      chars += other.chars;
      if (latestFirst.length < MAX_CELLS && chars <= MAX_CHARS) latestFirst.push(other);
      else stores.remove(storageKey(other.key));
    }
    index.setState({ latestFirst });
  }

  async function renew<Cell>({ key, download, freshForMs }: CellRequest<Cell>): Promise<string> {
    const cell = await download();
    const json = JSON.stringify(cell);
    putFirst({ key, chars: json.length, freshUntil: clock.now() + freshForMs(cell) });
    stores.write(storageKey(key), cell);
    return json;
  }

  /** A day's stops ask for the same cell at once. */
  async function renewOnce<Cell>(request: CellRequest<Cell>): Promise<Cell> {
    const { key } = request;
    const json = downloads.get(key) ?? renew(request).finally(() => downloads.delete(key));
    downloads.set(key, json);
    return JSON.parse(await json);
  }

  /** On a weak signal no one waits long for a better cell. The download goes on for next time. */
  function renewOrMakeDo<Cell>(request: CellRequest<Cell>, old: Cell): Promise<Cell> {
    return new Promise((resolve, reject) => {
      const cancel = clock.after(PATIENCE_MS, () => resolve(old));
      const makeDo = (error: unknown): void => (isExpected(error) ? resolve(old) : reject(error));
      tasks.run(renewOnce(request).then(resolve, makeDo).finally(cancel));
    });
  }

  return {
    async get<Cell>(request: CellRequest<Cell>) {
      const entry = entries().find(({ key }) => key === request.key);
      const kept = stores.read<Cell>(storageKey(request.key));
      if (entry && entry !== entries()[0]) putFirst(entry);
      if (!entry || !kept) return renewOnce(request);
      return clock.now() < entry.freshUntil ? kept : renewOrMakeDo(request, kept);
    },
  };
}
