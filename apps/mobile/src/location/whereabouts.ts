import { END_OF_TIME, MINUTE_MS, type SharingState } from '@homeport/shared';
import { formatDistance, formatMoment, formatSpeed } from '../words/format';
import { isLowBattery } from './battery';
import { isVague } from './fix-filter';
import { isStale } from './freshness';
import type { Position } from './point';
import type { LocationAccess } from './statuses';

const SPEED_HOLDS_FOR_MS = 3 * MINUTE_MS;

export interface Whereabouts {
  state: SharingState;
  pausedUntil: number;
  locationAccess?: LocationAccess;
  position?: Position;
  /** The saved place that the member is at. */
  stay?: { placeName: string; sinceTs?: number };
  /** Where the member has stopped, if that is no saved place. */
  address?: string;
  now: number;
}

/** What a member's row says: where they are or, for a grey pin, what is known of why. */
export function whereaboutsLine(known: Whereabouts): string {
  const { state, pausedUntil, locationAccess, position, stay, address = 'Here', now } = known;
  if (state === 'paused') {
    return pausedUntil === END_OF_TIME
      ? 'Until resumed'
      : `Until ${formatMoment(pausedUntil, now)}`;
  }
  if (locationAccess === 'off') return 'Location turned off';
  if (!position) return 'No recent location';

  const reason = isStale(position.ts, now) && whyGrey(position, locationAccess);
  if (reason) return reason;

  const isRecent = now - position.ts <= SPEED_HOLDS_FOR_MS;
  if (position.driving && isRecent) return `Driving · ${formatSpeed(position.speedMps)}`;
  if (stay?.sinceTs) return `At ${stay.placeName} since ${formatMoment(stay.sinceTs, now)}`;
  if (stay) return `At ${stay.placeName}`;
  if (isVague(position)) return `Approximate, within ${formatDistance(position.accuracyM)}`;
  if (position.stillSinceTs === undefined) return isRecent ? 'On the move' : 'Was on the move';

  const since = formatMoment(position.stillSinceTs, now);
  return isStale(position.ts, now) ? `Not moved since ${since}` : `${address} since ${since}`;
}

function whyGrey({ battery }: Position, access: LocationAccess | undefined): string | undefined {
  if (isLowBattery(battery)) return `Battery was at ${battery}%`;
  return access === 'whileOpen' ? 'Shares only while the app is open' : undefined;
}
