import { nameOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import type { Retention } from '../location/retention';
import type { Received } from '../ws/record-kind';
import { countsAsArrival, undoesArrival } from './arrive-by-rule';
import { dueTimes } from './due-times';
import type { Late, LateList } from './late-list';
import { lateWords, type Outcome } from './late-words';
import type { ArriveBy } from './place';
import type { PlaceNews } from './place-news';
import { LATE_RECORD, PLACE_EVENT_RECORD, type DueArrival, type PlaceEvent } from './place-records';
import type { Places } from './places';
import type { Visits } from './visits';

interface LateParts {
  places: Places;
  visits: Visits;
  retention: Retention;
  lateList: LateList;
  news: PlaceNews;
}

function idOf({ placeId, memberId, dueTs }: DueArrival): string {
  return `late/${placeId}/${memberId}/${dueTs}`;
}

/** A hold that was on its way while the place was edited outlives the edit. */
function isStillWanted({ memberId, dueTs }: DueArrival, arriveBy: ArriveBy | undefined): boolean {
  if (arriveBy?.memberId !== memberId) return false;
  const [scheduledTs = dueTs] = dueTimes(arriveBy, dueTs - 1);
  return scheduledTs === dueTs;
}

/** Shows each late alert once, and replaces it when a place event changes the story. */
export function announceLateArrivals(core: Core, parts: LateParts): void {
  const { circles, records, positions } = core;
  const { places, visits, retention, lateList, news } = parts;
  const { storeOf } = lateList;
  const latesOf = (circleId: string): Late[] => storeOf(circleId).getState().lates;

  function report(circleId: string, due: DueArrival, outcome: Outcome, isLive: boolean): void {
    const { placeId, memberId, dueTs } = due;
    const place = places.find(circleId, placeId);
    if (!place) return;
    const id = idOf(due);
    const late = { placeId, memberId, dueTs, isOpen: outcome.kind === 'missing' };
    storeOf(circleId).setState({
      lates: [...latesOf(circleId).filter((it) => idOf(it) !== id), late],
    });

    const circle = circles.get(circleId);
    const who = memberId === circle.myId ? 'You' : nameOf(circle, memberId);
    const words = lateWords({ who, where: place.name, dueTs }, outcome);
    news.report(circleId, { ...words, id, memberId, ts: outcome.ts }, isLive);
  }

  /** Their phone may have slept through the edit that made this alert, and so never cancelled it. */
  function firstOutcome(circleId: string, { placeId, memberId, dueTs }: DueArrival): Outcome {
    const stay = visits.stayOf(circleId, memberId);
    const seenTs = positions.latest(circleId, memberId)?.ts ?? 0;
    const isThere = stay?.placeId === placeId && stay.sinceTs <= dueTs;
    if (isThere && countsAsArrival(seenTs, dueTs)) return { kind: 'lastSeenThere', ts: seenTs };
    return { kind: 'missing', ts: dueTs };
  }

  function announce({ circleId, body: due, isLive }: Received<DueArrival>): void {
    const isRepeat = latesOf(circleId).some((late) => idOf(late) === idOf(due));
    if (isRepeat || !isStillWanted(due, places.find(circleId, due.placeId)?.arriveBy)) return;
    report(circleId, due, firstOutcome(circleId, due), isLive);
  }

  function followUp({ circleId, senderId, body, isLive }: Received<PlaceEvent>): void {
    const { type, ts } = body;
    const late = lateList.concerning(circleId, senderId, body);
    if (!late) return;

    if (type === 'arrive' && late.isOpen) report(circleId, late, { kind: 'arrived', ts }, isLive);
    if (type === 'leave' && !late.isOpen && undoesArrival(ts, late.dueTs)) {
      report(circleId, late, { kind: 'missing', ts: late.dueTs }, isLive);
    }
  }

  records.on(LATE_RECORD, announce);
  records.on(PLACE_EVENT_RECORD, followUp);
  retention.onDelete((circleId, beforeTs) =>
    storeOf(circleId).setState({
      lates: latesOf(circleId).filter(({ dueTs }) => dueTs >= beforeTs),
    }),
  );
}
