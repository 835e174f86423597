import type { Core } from '../core/create-core';
import type { Fix } from '../location/fix-filter';
import { isAnnounced, type Place } from './place';
import { PLACE_EVENT_RECORD, type PlaceEvent } from './place-records';
import type { Places } from './places';
import {
  judgeFix,
  loseTrack,
  secondPointTimes,
  settledSide,
  type Presences,
  type Side,
} from './presence';

/** Runs the place rule on this phone's own fixes, and tells each circle what it finds. */
export interface PlaceWatch {
  sideOf(circleId: string, place: Place): Side | undefined;
}

export function createPlaceWatch(core: Core, places: Places): PlaceWatch {
  const { clock, stores, events, deadlines, circles, consent, records, tracker, notices } = core;
  const storeOf = stores.perCircle<Presences>('presences', {});
  const secondPoint = deadlines.define('second-point', askForSecondPoint);

  function save(circleId: string, presences: Presences): void {
    const store = storeOf(circleId);
    const isSame = JSON.stringify(presences) === JSON.stringify(store.getState());
    if (!isSame) store.setState(presences, true);
  }

  function forgetSides(circleId: string): void {
    save(circleId, loseTrack(storeOf(circleId).getState()));
  }

  function judge(circleId: string, fix: Fix): void {
    if (!consent.mayShare(circleId, fix.ts)) return forgetSides(circleId);
    const verdict = judgeFix(storeOf(circleId).getState(), places.list(circleId), fix);
    save(circleId, verdict.presences);
    for (const event of verdict.events) tell(circleId, event);
  }

  function tell(circleId: string, event: PlaceEvent): void {
    const place = places.find(circleId, event.placeId);
    if (!place) return;
    const push = isAnnounced(place, event) ? 'high' : undefined;
    const isFromPause = consent.isFromPause(event.ts);
    records.send(PLACE_EVENT_RECORD, { circleId, body: event, push, isFromPause });

    if (event.type === 'leave' || !event.wasSeen || !place.note) return;
    notices.show({
      id: `place-note/${place.id}`,
      channel: 'places',
      title: `You're at ${place.name}`,
      body: place.note,
      destination: { screen: 'Places', circleId },
    });
  }

  function planSecondPoint(): void {
    const times = circles
      .all()
      .flatMap(({ id }) => secondPointTimes(storeOf(id).getState()))
      .filter((ts) => ts > clock.now());
    if (times.length > 0) secondPoint.set(Math.min(...times));
  }

  async function askForSecondPoint(): Promise<void> {
    planSecondPoint();
    await tracker.locate();
  }

  events.on('fix', (fix) => {
    for (const { id } of circles.all()) judge(id, fix);
    planSecondPoint();
  });
  events.on('paused', () => {
    for (const { id } of circles.all()) forgetSides(id);
  });
  // A still phone may give no fix until it has left, so a new place starts from the last one.
  places.onChange((circleId) => {
    const fix = tracker.lastFix();
    if (fix) judge(circleId, fix);
  });

  return { sideOf: (circleId, place) => settledSide(storeOf(circleId).getState(), place) };
}
