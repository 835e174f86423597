import { MINUTE_MS, SECOND_MS, type Clock } from '@homeport/shared';
import type { Core } from '../core/create-core';
import type { Gazetteer } from '../gazetteer/gazetteer';
import { isVague, type Fix } from '../location/fix-filter';
import type { Places } from '../places/places';
import type { Spot } from './request-records';

const FRESH_FOR_MS = 15 * SECOND_MS;
const USABLE_FOR_MS = 2 * MINUTE_MS;
const USUAL_PATIENCE_MS = 6 * SECOND_MS;

/**
 * Where this phone is now, if it can tell and this circle may know. It waits up to `patienceMs`
 * for a fix, and as long again for an address.
 */
export type FindOwnSpot = (circleId: string, patienceMs?: number) => Promise<Spot | undefined>;

function within<Value>(clock: Clock, ms: number, work: Promise<Value>): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.after(ms, () => resolve(undefined));
    work.then(resolve, reject).finally(cancelTimer);
  });
}

export function createOwnSpot(core: Core, places: Places, gazetteer: Gazetteer): FindOwnSpot {
  const { clock, consent, tracker } = core;

  function fixNewerThan(circleId: string, ageMs: number): Fix | undefined {
    const fix = tracker.lastFix();
    return fix && clock.now() - fix.ts <= ageMs && consent.mayShare(circleId, fix.ts)
      ? fix
      : undefined;
  }

  async function nameAt(circleId: string, fix: Fix): Promise<string | undefined> {
    if (isVague(fix)) return undefined;
    return places.placeAt(circleId, fix)?.name ?? gazetteer.labelOf(fix);
  }

  return async (circleId, patienceMs = USUAL_PATIENCE_MS) => {
    if (!fixNewerThan(circleId, FRESH_FOR_MS)) await within(clock, patienceMs, tracker.locate());
    const fix = fixNewerThan(circleId, USABLE_FOR_MS);
    if (!fix) return undefined;
    const name = await within(clock, patienceMs, nameAt(circleId, fix));
    // A pause may have begun during the wait.
    return consent.mayShare(circleId, fix.ts) ? { lat: fix.lat, lon: fix.lon, name } : undefined;
  };
}
