import { MINUTE_MS } from '@homeport/shared';
import { circleKey, type Stores } from '../store/stores';
import type { Position } from './point';

const CHUNK_MS = 15 * MINUTE_MS;

/** Members' past points, in quarter-hour chunks so that no read or write grows with history. */
export interface History {
  add(circleId: string, memberId: string, positions: Position[]): void;
  /** Oldest first, from `fromTs` up to but not including `toTs`. */
  read(circleId: string, memberId: string, fromTs: number, toTs: number): Position[];
}

function chunkOf(ts: number): number {
  return Math.floor(ts / CHUNK_MS);
}

export function createHistory(stores: Stores): History {
  const keyOf = (circleId: string, memberId: string, chunk: number): string =>
    circleKey(circleId, 'points', memberId, chunk);
  const readChunk = (key: string): Position[] => stores.read<Position[]>(key) ?? [];

  return {
    add(circleId, memberId, positions) {
      for (const chunk of new Set(positions.map(({ ts }) => chunkOf(ts)))) {
        const key = keyOf(circleId, memberId, chunk);
        const kept = readChunk(key);
        const keptIds = new Set(kept.map(({ id }) => id));
        const added = positions.filter(({ id, ts }) => chunkOf(ts) === chunk && !keptIds.has(id));
        if (added.length > 0)
          stores.write(
            key,
            [...kept, ...added].sort((a, b) => a.ts - b.ts),
          );
      }
    },

    read(circleId, memberId, fromTs, toTs) {
      const positions: Position[] = [];
      for (let chunk = chunkOf(fromTs); chunk <= chunkOf(toTs); chunk++) {
        positions.push(...readChunk(keyOf(circleId, memberId, chunk)));
      }
      return positions.filter(({ ts }) => ts >= fromTs && ts < toTs);
    },
  };
}
