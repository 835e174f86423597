import { distanceM, type LatLon } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { canLocate } from '../location/access';
import type { Region } from '../ports/locator';
import { nearestFirst, type Place } from './place';
import type { Places } from './places';

/** All that iOS watches for one app. */
const MAX_REGIONS = 20;
const CHOOSE_AGAIN_AFTER_M = 1000;

export function regionsFor(places: Place[], here: LatLon | undefined): Region[] {
  return (here ? nearestFirst(places, here) : places)
    .slice(0, MAX_REGIONS)
    .sort((a, b) => a.id.localeCompare(b.id))
    .map(({ id, lat, lon, radiusM }) => ({ id, lat, lon, radiusM }));
}

/** Has the system wake the app at the nearest places of all its circles. */
export function keepGeofences(core: Core, places: Places): void {
  const { ports, events, tasks, circles, access, tracker } = core;
  let watched: string | undefined;
  let chosenAt: LatLon | undefined;

  function choose(): void {
    if (!canLocate(access.store.getState().grants)) return;
    chosenAt = tracker.lastFix();
    const everyPlace = circles.all().flatMap(({ id }) => places.list(id));
    const regions = regionsFor(everyPlace, chosenAt);
    if (JSON.stringify(regions) === watched) return;
    watched = JSON.stringify(regions);
    tasks.run(ports.locator.watchRegions(regions));
  }

  function startOver(): void {
    watched = undefined;
    choose();
  }

  events.on('started', startOver);
  access.store.subscribe(startOver);
  events.on('circleForgotten', choose);
  places.onChange(choose);
  events.on('fix', (fix) => {
    if (!chosenAt || distanceM(chosenAt, fix) > CHOOSE_AGAIN_AFTER_M) choose();
  });
}
