import { filterFix, type FilterState, type Fix } from '../../src/location/fix-filter';
import type { Stop } from '../../src/places/stops';
import type { RawFix } from '../../src/ports/locator';
import type { ReplayOptions } from './options';
import { replayPlaceEvents, type ReplayedEvent } from './place-events';
import { replayStops } from './stops';
import { replayTrips, type ReplayedTrip } from './trips';

interface Replayed {
  stops: Stop[];
  placeEvents: ReplayedEvent[];
  trips: ReplayedTrip[];
}

/** Runs a recording through the rules that a phone runs. */
export function replay(trace: RawFix[], options: ReplayOptions): Replayed {
  const untilTs = options.untilTs ?? trace.reduce((newest, { ts }) => Math.max(newest, ts), 0);
  const fixes = filtered(trace.filter(({ ts }) => ts <= untilTs));
  const trips = replayTrips(fixes, untilTs);
  return {
    stops: replayStops(fixes, trips, untilTs),
    placeEvents: replayPlaceEvents(fixes, options.places),
    trips,
  };
}

/** The fixes that the phone's rules would be given, with its clock following the newest. */
function filtered(trace: RawFix[]): Fix[] {
  const fixes: Fix[] = [];
  let filter: FilterState = {};
  let now = 0;
  for (const raw of trace) {
    now = Math.max(now, raw.ts);
    const { state, fix } = filterFix(filter, raw, now);
    filter = state;
    if (fix) fixes.push(fix);
  }
  return fixes;
}
