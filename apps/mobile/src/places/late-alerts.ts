import { DAY_MS } from '@homeport/shared';
import { nameOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import type { Retention } from '../location/retention';
import { formatClock } from '../words/format';
import type { Received } from '../ws/record-kind';
import { countsAsArrival } from './arrive-by-rule';
import type { PlaceNews } from './place-news';
import { LATE_RECORD, PLACE_EVENT_RECORD, type DueArrival, type PlaceEvent } from './place-records';
import type { Places } from './places';
import type { Visits } from './visits';

const FOLLOW_UP_WITHIN_MS = DAY_MS / 2;

interface Late extends DueArrival {
  /** The alert was shown, and no arrival has followed it yet. */
  isOpen: boolean;
}

interface LateParts {
  places: Places;
  visits: Visits;
  retention: Retention;
  news: PlaceNews;
}

function idOf({ placeId, memberId, dueTs }: DueArrival): string {
  return `late/${placeId}/${memberId}/${dueTs}`;
}

/** Shows each late alert once, and replaces it when the arrival comes after all. */
export function announceLateArrivals(core: Core, parts: LateParts): void {
  const { stores, circles, records, positions } = core;
  const { places, visits, retention, news } = parts;
  const storeOf = stores.perCircle<{ lates: Late[] }>('late-alerts', { lates: [] });
  const latesOf = (circleId: string): Late[] => storeOf(circleId).getState().lates;

  function save(circleId: string, late: Late): void {
    const others = latesOf(circleId).filter((other) => idOf(other) !== idOf(late));
    storeOf(circleId).setState({ lates: [...others, late] });
  }

  /** Their phone may have slept through the edit that made this alert, and so never cancelled it. */
  function isKnownThere(circleId: string, { placeId, memberId, dueTs }: DueArrival): boolean {
    const stay = visits.stayOf(circleId, memberId);
    const seenTs = positions.latest(circleId, memberId)?.ts ?? 0;
    return stay?.placeId === placeId && stay.sinceTs <= dueTs && countsAsArrival(seenTs, dueTs);
  }

  function announce({ circleId, body: due, isLive }: Received<DueArrival>): void {
    const { placeId, memberId, dueTs } = due;
    const place = places.find(circleId, placeId);
    if (place?.arriveBy?.memberId !== memberId) return;
    if (latesOf(circleId).some((late) => idOf(late) === idOf(due))) return;

    const isOpen = !isKnownThere(circleId, due);
    save(circleId, { placeId, memberId, dueTs, isOpen });
    if (!isOpen) return;
    const circle = circles.get(circleId);
    const who = memberId === circle.myId ? 'You' : nameOf(circle, memberId);
    const title = `${who} may be late for ${place.name}`;
    const body = `No arrival seen by ${formatClock(dueTs)}`;
    news.report(circleId, { id: idOf(due), memberId, title, body, ts: dueTs }, isLive);
  }

  function followUp({
    circleId,
    senderId,
    body: event,
    isMine,
    isLive,
  }: Received<PlaceEvent>): void {
    const { placeId, type, ts } = event;
    const place = places.find(circleId, placeId);
    const late = latesOf(circleId)
      .filter((it) => it.isOpen && it.placeId === placeId && it.memberId === senderId)
      .find(({ dueTs }) => Math.abs(ts - dueTs) <= FOLLOW_UP_WITHIN_MS);
    if (type === 'leave' || !place || !late) return;

    save(circleId, { ...late, isOpen: false });
    const title = `${isMine ? 'You' : nameOf(circles.get(circleId), senderId)} arrived at ${place.name}`;
    const body =
      ts <= late.dueTs
        ? `On time, at ${formatClock(ts)}. The news was delayed.`
        : `At ${formatClock(ts)}, due by ${formatClock(late.dueTs)}.`;
    news.report(circleId, { id: idOf(late), memberId: senderId, title, body, ts }, isLive);
  }

  records.on(LATE_RECORD, announce);
  records.on(PLACE_EVENT_RECORD, followUp);
  retention.onDelete((circleId, beforeTs) =>
    storeOf(circleId).setState({
      lates: latesOf(circleId).filter(({ dueTs }) => dueTs >= beforeTs),
    }),
  );
}
