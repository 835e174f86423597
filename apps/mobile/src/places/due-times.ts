import { DAY_MS } from '@homeport/shared';
import type { ArriveBy } from './place';

const DAYS_AHEAD = 7;

export function phoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Every moment of the coming week at which the member is due. */
export function dueTimes({ time, days, timeZone }: ArriveBy, now: number): number[] {
  // An old phone may not know a new zone. The others hold the alert without it.
  if (!isKnownZone(timeZone)) return [];
  const offsetAt = offsetsIn(timeZone);
  const today = new Date(now + offsetAt(now)).toISOString().slice(0, 'YYYY-MM-DD'.length);
  const firstWallTs = Date.parse(`${today}T${time}:00Z`);

  return Array.from({ length: DAYS_AHEAD + 1 }, (_, day) => firstWallTs + day * DAY_MS)
    .filter((wallTs) => days.includes(new Date(wallTs).getUTCDay()))
    .map((wallTs) => momentOf(wallTs, offsetAt))
    .filter((dueTs) => dueTs > now);
}

function isKnownZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** A time that the clocks show twice means the first. One that they skip comes an hour later. */
function momentOf(wallTs: number, offsetAt: (ts: number) => number): number {
  const byOldClocks = wallTs - offsetAt(wallTs - DAY_MS);
  const byNewClocks = wallTs - offsetAt(wallTs + DAY_MS);
  return [byOldClocks, byNewClocks].find((ts) => ts + offsetAt(ts) === wallTs) ?? byOldClocks;
}

/** Time zone libraries ask `Intl` for the offset itself, which Hermes gives only with polyfills. */
function offsetsIn(timeZone: string): (ts: number) => number {
  const clocks = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (ts) => {
    const minuteTs = new Date(ts).setUTCSeconds(0, 0);
    const numbers = clocks.format(minuteTs).split(/\D+/).map(Number);
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = numbers;
    return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteTs;
  };
}
