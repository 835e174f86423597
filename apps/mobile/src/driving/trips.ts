import { historyStartTs } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { perKey } from '../core/per-key';
import { reportAccess } from './report-access';
import { PASSENGER_RECORD, TRIP_RECORD, type Trip, type TripSummary } from './trip';
import { createTripShelf, type KeptTrip, type TripShelf } from './trip-shelf';

/** A circle's trips. Reads give only what this phone's owner may see. */
export interface Trips {
  /** For hearing of changes. */
  storeOf(circleId: string): TripShelf['store'];
  /** Those that started from `fromTs` up to but not including `toTs`, newest first. */
  between(circleId: string, memberId: string, fromTs: number, toTs: number): TripSummary[];
  find(circleId: string, tripId: string): KeptTrip | undefined;
  /** Tells the circle of a trip that this phone took. */
  share(circleId: string, trip: Trip): void;
  markPassenger(circleId: string, tripId: string, isPassenger: boolean): void;
  deleteBefore(circleId: string, ts: number): void;
}

export function createTrips({ clock, stores, circles, records }: Core): Trips {
  const shelfOf = perKey((circleId) => createTripShelf(stores, circleId));

  function isVisible(circleId: string, { memberId, startTs }: TripSummary): boolean {
    const circle = circles.find(circleId);
    if (!circle || reportAccess(circle, memberId, clock.now()) !== 'open') return false;
    return startTs >= historyStartTs(circle.subscription, clock.now());
  }

  function mark(circleId: string, byId: string, tripId: string, isPassenger: boolean): void {
    const trip = shelfOf(circleId).find(tripId);
    if (trip?.memberId === byId) shelfOf(circleId).setPassenger(trip, isPassenger);
  }

  records.on(TRIP_RECORD, ({ circleId, id, senderId: memberId, ts, body }) => {
    // No trip ends after the server has heard of it, whatever its sender's clock says.
    const aheadMs = Math.max(0, body.endTs - ts);
    const times = { startTs: body.startTs - aheadMs, endTs: body.endTs - aheadMs };
    shelfOf(circleId).add({ ...body, ...times, id, memberId, isPassenger: false });
  });

  records.on(PASSENGER_RECORD, ({ circleId, senderId, body }) =>
    mark(circleId, senderId, body.tripId, body.isPassenger),
  );

  return {
    storeOf: (circleId) => shelfOf(circleId).store,
    deleteBefore: (circleId, ts) => shelfOf(circleId).deleteBefore(ts),

    between: (circleId, memberId, fromTs, toTs) =>
      shelfOf(circleId)
        .between(fromTs, toTs)
        .filter((trip) => trip.memberId === memberId && isVisible(circleId, trip)),

    find(circleId, tripId) {
      const trip = shelfOf(circleId).find(tripId);
      return trip && isVisible(circleId, trip) ? trip : undefined;
    },

    share(circleId, trip) {
      const id = records.send(TRIP_RECORD, { circleId, body: trip });
      const memberId = circles.get(circleId).myId;
      shelfOf(circleId).add({ ...trip, id, memberId, isPassenger: false });
    },

    markPassenger(circleId, tripId, isPassenger) {
      records.send(PASSENGER_RECORD, { circleId, body: { tripId, isPassenger } });
      mark(circleId, circles.get(circleId).myId, tripId, isPassenger);
    },
  };
}
