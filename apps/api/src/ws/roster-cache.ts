import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import { readRoster, type Roster } from '../db/rosters';

const MAX_CACHED_CIRCLES = 50_000;

export interface RosterCache {
  get(circleId: string): Promise<Roster>;
  forget(circleId: string): void;
  /** A roster may be kept only while this instance would hear of a change to it. */
  setCaching(isOn: boolean): void;
}

export function createRosterCache(db: Database): RosterCache {
  // It holds promises, so that a read which began before `forget` cannot be cached after it.
  const cache = new LRUCache<string, Promise<Roster>>({ max: MAX_CACHED_CIRCLES });
  let isCaching = false;

  function load(circleId: string): Promise<Roster> {
    const roster = readRoster(db, circleId);
    if (isCaching) cache.set(circleId, roster);
    roster.catch(() => cache.delete(circleId));
    return roster;
  }

  return {
    get: (circleId) => cache.get(circleId) ?? load(circleId),
    forget: (circleId) => cache.delete(circleId),
    setCaching(isOn) {
      isCaching = isOn;
      cache.clear();
    },
  };
}
