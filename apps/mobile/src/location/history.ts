import { DAY_MS, MINUTE_MS } from '@homeport/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { circleKey, type Stores } from '../store/stores';
import { isVague } from './fix-filter';
import type { Position } from './point';

const CHUNK_MS = 15 * MINUTE_MS;
const CHUNKS_PER_DAY = DAY_MS / CHUNK_MS;

/** Members' past points, in quarter-hour chunks so that no read or write grows with history. */
export interface History {
  /** By member id, a number that changes whenever their points do. */
  revisions: StoreApi<Record<string, number | undefined>>;
  add(circleId: string, memberId: string, positions: Position[]): void;
  /** Oldest first, from `fromTs` up to but not including `toTs`. */
  read(circleId: string, memberId: string, fromTs: number, toTs: number): Position[];
  /** Also reaches out to the nearest sharp point on either side, which tells what a silence means. */
  readAround(circleId: string, memberId: string, fromTs: number, toTs: number): Position[];
  /** For former members too. */
  deleteBefore(circleId: string, ts: number): void;
}

/** One member's points in one circle. */
interface Track {
  circleId: string;
  memberId: string;
}

const chunkOf = (ts: number): number => Math.floor(ts / CHUNK_MS);
const dayOf = (ts: number): number => Math.floor(ts / DAY_MS);

function chunksOf(day: number): number[] {
  return Array.from({ length: CHUNKS_PER_DAY }, (_, index) => day * CHUNKS_PER_DAY + index);
}

export function createHistory(stores: Stores): History {
  /** The UTC days that hold points, oldest first, by member id. */
  const indexOf = stores.perCircle<Record<string, number[] | undefined>>('point-days', {});
  const revisions = createStore<Record<string, number | undefined>>(() => ({}));
  const daysOf = (track: Track): number[] =>
    indexOf(track.circleId).getState()[track.memberId] ?? [];
  const keyOf = ({ circleId, memberId }: Track, chunk: number): string =>
    circleKey(circleId, 'points', memberId, chunk);
  const readChunk = (track: Track, chunk: number): Position[] =>
    stores.read<Position[]>(keyOf(track, chunk)) ?? [];

  function saveDays({ circleId, memberId }: Track, days: number[]): void {
    indexOf(circleId).setState({ [memberId]: days.length > 0 ? days : undefined });
  }

  function add(track: Track, positions: Position[]): void {
    const days = new Set([...daysOf(track), ...positions.map(({ ts }) => dayOf(ts))]);
    const sortedDays = [...days].sort((a, b) => a - b);
    if (days.size > daysOf(track).length) saveDays(track, sortedDays);

    for (const chunk of new Set(positions.map(({ ts }) => chunkOf(ts)))) {
      const kept = readChunk(track, chunk);
      const keptIds = new Set(kept.map(({ id }) => id));
      const added = positions.filter(({ id, ts }) => chunkOf(ts) === chunk && !keptIds.has(id));
      const all = [...kept, ...added].sort((a, b) => a.ts - b.ts);
      if (added.length > 0) stores.write(keyOf(track, chunk), all);
    }
    revisions.setState((state) => ({ [track.memberId]: (state[track.memberId] ?? 0) + 1 }));
  }

  function read(track: Track, fromTs: number, toTs: number): Position[] {
    const positions: Position[] = [];
    for (let chunk = chunkOf(fromTs); chunk <= chunkOf(toTs); chunk++) {
      positions.push(...readChunk(track, chunk));
    }
    return positions.filter(({ ts }) => ts >= fromTs && ts < toTs);
  }

  /** Reads these chunks in turn, up to the first that holds a sharp point. */
  function readUntilSharp(track: Track, chunks: number[]): Position[][] {
    const found: Position[][] = [];
    for (const chunk of chunks) {
      const positions = readChunk(track, chunk);
      found.push(positions);
      if (!positions.every(isVague)) break;
    }
    return found;
  }

  function readBefore(track: Track, ts: number): Position[] {
    const days = daysOf(track).filter((day) => day <= dayOf(ts));
    const chunks = days.slice(-2).flatMap(chunksOf);
    const earlier = chunks.filter((chunk) => chunk < chunkOf(ts)).reverse();
    const sameChunk = read(track, chunkOf(ts) * CHUNK_MS, ts);
    return [...readUntilSharp(track, earlier).reverse().flat(), ...sameChunk];
  }

  function readFrom(track: Track, ts: number): Position[] {
    const days = daysOf(track).filter((day) => day >= dayOf(ts));
    const chunks = days.slice(0, 2).flatMap(chunksOf);
    const later = chunks.filter((chunk) => chunk > chunkOf(ts));
    const sameChunk = readChunk(track, chunkOf(ts)).filter((position) => position.ts >= ts);
    return [...sameChunk, ...readUntilSharp(track, later).flat()];
  }

  function deleteBefore(track: Track, ts: number): void {
    const later = readFrom(track, ts);
    const stay = stayAcross(readBefore(track, ts), later);
    const days = daysOf(track);
    for (const chunk of days.filter((day) => day <= dayOf(ts)).flatMap(chunksOf)) {
      if (chunk <= chunkOf(ts)) stores.remove(keyOf(track, chunk));
    }
    saveDays(track, later.length > 0 ? days.filter((day) => day >= dayOf(ts)) : []);
    // A quiet phone's stay may rest on one old point, so it starts again where history now does.
    const carried = stay ? [{ ...stay, ts, stillSinceTs: undefined }] : [];
    add(track, [...carried, ...later]);
  }

  return {
    revisions,
    add: (circleId, memberId, positions) => add({ circleId, memberId }, positions),
    read: (circleId, memberId, fromTs, toTs) => read({ circleId, memberId }, fromTs, toTs),

    readAround(circleId, memberId, fromTs, toTs) {
      const track = { circleId, memberId };
      return [...readBefore(track, fromTs), ...read(track, fromTs, toTs), ...readFrom(track, toTs)];
    },

    deleteBefore(circleId, ts) {
      const memberIds = Object.keys(indexOf(circleId).getState());
      for (const memberId of memberIds) deleteBefore({ circleId, memberId }, ts);
    },
  };
}

/** The last sharp point before a cut, if sharing went on unbroken to a point after it. */
function stayAcross(earlier: Position[], [next]: Position[]): Position | undefined {
  const last = earlier.filter((position) => position.isAfterGap || !isVague(position)).at(-1);
  return last && !isVague(last) && next && !next.isAfterGap ? last : undefined;
}
