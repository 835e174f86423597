import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Member } from '../circles/circle';
import { freshnessLabel, isStale } from '../location/freshness';
import { formatClock } from '../words/format';
import type { DayStop } from './day';
import { phoneTimeZone } from './due-times';
import type { ArriveBy } from './place';

/** A week with no clock change. Its first day is a Sunday. */
const SOME_WEEK = { year: 2023, month: 0, sunday: 1 };

export function formatWeekday(day: number): string {
  const date = new Date(SOME_WEEK.year, SOME_WEEK.month, SOME_WEEK.sunday + day);
  return date.toLocaleDateString(undefined, { weekday: 'short' });
}

/** It names the zone only where that is not this phone's. */
export function formatDueTime({ time, timeZone }: Pick<ArriveBy, 'time' | 'timeZone'>): string {
  const [hour, minute] = time.split(':').map(Number);
  const date = new Date(SOME_WEEK.year, SOME_WEEK.month, SOME_WEEK.sunday, hour, minute);
  const clock = formatClock(date.getTime());
  if (timeZone === phoneTimeZone()) return clock;
  return `${clock} (${timeZone.replace(/.*\//, '').replace(/_/g, ' ')} time)`;
}

export function stopTimesLine(stop: DayStop, now: number): string {
  const { lastSeenTs = now } = stop;
  const span = spanOf(stop, differenceInCalendarDays(now, stop.startTs) === 0);
  if (!isStale(lastSeenTs, now)) return span;
  return `${span}\nLast seen ${freshnessLabel(lastSeenTs, now)}`;
}

function spanOf(stop: DayStop, isToday: boolean): string {
  const [arrival, departure] = [formatClock(stop.startTs), formatClock(stop.endTs)];
  if (stop.beganEarlier && stop.goesOn) return isToday ? 'All day so far' : 'All day';
  if (stop.beganEarlier) return `Until ${departure}`;
  if (stop.goesOn) return `${isToday ? 'Since' : 'From'} ${arrival}`;
  return `${arrival} – ${departure}`;
}

export function whoIsHereLine(members: Pick<Member, 'name' | 'isMe'>[]): string {
  const others = members.filter(({ isMe }) => !isMe).map(({ name }) => name);
  const names = others.length < members.length ? ['You', ...others] : others;
  if (names.length === 0) return 'No one is here';
  if (names.length > 1) return `${names.slice(0, -1).join(', ')} and ${names.at(-1)} are here`;
  return others[0] === undefined ? 'You are here' : `${others[0]} is here`;
}
