import { HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const REGIONS_WITH_MILES = /-(US|GB|LR|MM)\b/;

function phoneLocale(): string {
  return new Intl.NumberFormat().resolvedOptions().locale;
}

function formatNumber(value: number, locale: string): string {
  return value.toLocaleString(locale, { maximumFractionDigits: value < 10 ? 1 : 0 });
}

export function formatClock(ts: number): string {
  return new Date(ts).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** The time, with its weekday unless it is today. */
export function formatMoment(ts: number, now: number): string {
  if (isSameDay(ts, now)) return formatClock(ts);
  return `${new Date(ts).toLocaleDateString(undefined, { weekday: 'short' })} ${formatClock(ts)}`;
}

export function formatDay(ts: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, ts);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return new Date(ts).toLocaleDateString(undefined, {
    weekday: 'long',
    month: 'short',
    day: 'numeric',
    year: isSameYear(ts, now) ? undefined : 'numeric',
  });
}

export function formatDuration(ms: number): string {
  const rounded = Math.round(ms / MINUTE_MS) * MINUTE_MS;
  const hours = Math.floor(rounded / HOUR_MS);
  const minutes = (rounded % HOUR_MS) / MINUTE_MS;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatDistance(metres: number, locale: string = phoneLocale()): string {
  if (!REGIONS_WITH_MILES.test(locale)) {
    return metres < 999.5 ? `${Math.round(metres)} m` : `${formatNumber(metres / 1000, locale)} km`;
  }
  const feet = Math.round(metres / METRES_PER_FOOT);
  return feet < 1000 ? `${feet} ft` : `${formatNumber(metres / METRES_PER_MILE, locale)} mi`;
}

export function formatSpeed(mps: number, locale: string = phoneLocale()): string {
  const metresPerHour = mps * 3600;
  return REGIONS_WITH_MILES.test(locale)
    ? `${Math.round(metresPerHour / METRES_PER_MILE)} mph`
    : `${Math.round(metresPerHour / 1000)} km/h`;
}

export function formatCount(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
