import type { Core } from '../core/create-core';
import type { Ports } from '../ports';
import type { Piece } from './channel';

const PIECE_CHARS = 64 * 1024;
const IS_RESTORING = 'restoring';

/** What is true of one handset, and not of its owner. */
const STAYS_BEHIND = ['permission-setup', 'destination', 'standby', 'tracker'];

export type Belongings = Record<Piece['area'], Map<string, string>>;

/** The identity, the keys and everything stored, the outbox included. */
export async function gatherBelongings({ secrets, storage }: Ports): Promise<Belongings> {
  const belongings: Belongings = { secrets: new Map(), storage: new Map() };
  for (const name of await secrets.names()) {
    belongings.secrets.set(name, (await secrets.get(name)) ?? '');
  }
  for (const key of storage.keys()) {
    if (!STAYS_BEHIND.includes(key)) belongings.storage.set(key, storage.get(key) ?? '');
  }
  return belongings;
}

export function* piecesOf(belongings: Belongings): Generator<Piece> {
  for (const area of ['secrets', 'storage'] as const) {
    for (const [name, value] of belongings[area]) {
      for (let start = 0; start < value.length; start += PIECE_CHARS) {
        yield { type: 'piece', area, name, text: value.slice(start, start + PIECE_CHARS) };
      }
    }
  }
}

export function addPiece(belongings: Belongings, { area, name, text }: Piece): void {
  belongings[area].set(name, (belongings[area].get(name) ?? '') + text);
}

export async function moveIn(core: Core, belongings: Belongings): Promise<void> {
  const { ports, stores, phoneData } = core;
  await phoneData.erase();
  stores.write(IS_RESTORING, true);
  try {
    for (const [name, value] of belongings.secrets) await ports.secrets.set(name, value);
    await phoneData.startFrom(belongings.storage);
  } catch (error) {
    await phoneData.erase();
    throw error;
  }
  stores.remove(IS_RESTORING);
}

/** Half an identity is worse than none, and the old phone still has all of it. */
export async function discardHalfRestore({ stores, phoneData }: Core): Promise<void> {
  if (stores.read(IS_RESTORING)) await phoneData.erase();
}
