import { derivedId } from '@homeport/crypto';
import { HOUR_MS } from '@homeport/shared';
import { seatOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import { judgeHold } from './arrive-by-rule';
import { dueTimes } from './due-times';
import { PLACE_RECORD, type Place } from './place';
import { LATE_RECORD, type DueArrival } from './place-records';
import type { PlaceWatch } from './place-watch';
import type { Places } from './places';

const TOP_UP_EVERY_MS = 6 * HOUR_MS;

interface Hold extends DueArrival {
  id: string;
  isCancelled: boolean;
}

interface HoldsState {
  /** What this phone has told the server. */
  holds: Hold[];
  toppedUpTs: number;
  /** A member's holds go when they do, and a new key follows every departure. */
  keyVersion: number;
}

/** Keeps a week of late alerts with the server, and cancels those for this phone's own arrivals. */
export function keepArriveByHolds(core: Core, places: Places, watch: PlaceWatch): void {
  const { ports, clock, stores, events, circles, records, tracker } = core;
  const storeOf = stores.perCircle<HoldsState>('arrive-by', {
    holds: [],
    toppedUpTs: 0,
    keyVersion: 0,
  });

  function send(circleId: string, { id, isCancelled, ...due }: Hold): void {
    const { placeId, memberId, dueTs } = due;
    const alert = { circleId, id, dueTs, arrival: { placeId, memberId } };
    if (isCancelled) records.cancelHold(alert);
    else records.hold(LATE_RECORD, { ...alert, body: { ...due, kind: 'late' } });
  }

  function weekOf(circleId: string, { id: placeId, arriveBy }: Place): Hold[] {
    if (!arriveBy || !seatOf(circles.get(circleId), arriveBy.memberId)) return [];
    const { memberId } = arriveBy;
    return dueTimes(arriveBy, clock.now()).map((dueTs) => {
      const id = derivedId(ports.primitives, placeId, memberId, dueTs);
      return { id, placeId, memberId, dueTs, isCancelled: false };
    });
  }

  /** The hold as it should be, given where this phone is. */
  function judged(circleId: string, hold: Hold): Hold {
    const place = places.find(circleId, hold.placeId);
    const fix = tracker.lastFix();
    const isMine = hold.memberId === circles.get(circleId).myId;
    if (!isMine || !place || !fix || hold.dueTs <= clock.now()) return hold;

    switch (judgeHold(hold, watch.sideOf(circleId, place), fix.ts)) {
      case 'keep':
        return hold;
      case 'cancel':
        return { ...hold, isCancelled: true };
      case 'holdAgain':
        // The server never revives a cancelled id.
        return { ...hold, isCancelled: false, id: core.newId() };
    }
  }

  function topUp(circleId: string): void {
    const store = storeOf(circleId);
    const told = store.getState();
    if (!circles.limits(circleId).arriveBy) {
      if (told.toppedUpTs > 0) store.setState({ holds: [], toppedUpTs: 0 });
      return;
    }
    const { keyVersion } = circles.get(circleId);
    const isIntact = keyVersion === told.keyVersion;
    if (isIntact && Math.abs(clock.now() - told.toppedUpTs) < TOP_UP_EVERY_MS) return;

    const asTold = (hold: Hold): Hold =>
      told.holds.find((it) => it.placeId === hold.placeId && it.dueTs === hold.dueTs) ?? hold;
    const { agreed } = places.storeOf(circleId).getState();
    const holds = agreed
      .flatMap((place) => weekOf(circleId, place))
      .map((hold) => judged(circleId, asTold(hold)));
    for (const hold of holds) if (!isIntact || !told.holds.includes(hold)) send(circleId, hold);
    store.setState({ holds, keyVersion, toppedUpTs: clock.now() });
  }

  function judgeAgain(circleId: string): void {
    const told = storeOf(circleId).getState().holds;
    const holds = told.map((hold) => judged(circleId, hold));
    const changed = holds.filter((hold, index) => hold !== told[index]);
    for (const hold of changed) send(circleId, hold);
    if (changed.length > 0) storeOf(circleId).setState({ holds });
  }

  // The server deletes a place's holds with every edit.
  records.on(PLACE_RECORD, ({ circleId, body, isLive }) => {
    storeOf(circleId).setState(({ holds }) => ({
      holds: holds.filter(({ placeId }) => placeId !== body.place.id),
      toppedUpTs: 0,
    }));
    if (isLive) topUp(circleId);
  });
  // Only a phone that has read the whole log knows that the times are still the circle's.
  events.on('caughtUp', topUp);
  events.on('fix', () => {
    for (const { id } of circles.all()) judgeAgain(id);
  });
}
