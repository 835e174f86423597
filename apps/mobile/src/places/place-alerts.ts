import type { Core } from '../core/create-core';
import type { Retention } from '../location/retention';
import { keepArriveByHolds } from './arrive-by-holds';
import { keepGeofences } from './geofences';
import { announceLateArrivals } from './late-alerts';
import type { LateList } from './late-list';
import { createPlaceNews } from './place-news';
import { announcePlaces } from './place-notices';
import { createPlaceWatch } from './place-watch';
import type { Places } from './places';
import type { Visits } from './visits';

/** Everything about places that runs with no screen: sending events, and notifying of them. */
export function startPlaceAlerts(
  core: Core,
  parts: { places: Places; visits: Visits; retention: Retention; lateList: LateList },
): void {
  const { places } = parts;
  const news = createPlaceNews(core);
  keepGeofences(core, places);
  keepArriveByHolds(core, places, createPlaceWatch(core, places));
  // In this order, so that an arrival still finds its late alert open.
  announcePlaces(core, { ...parts, news });
  announceLateArrivals(core, { ...parts, news });
}
