import type { TripSummary } from '../../driving/trip';
import type { Totals } from '../../driving/weekly-report';
import { formatClock, formatCount, formatDistance } from '../../words/format';

export function formatKm(distanceKm: number): string {
  return formatDistance(distanceKm * 1000);
}

export function formatDate(ts: number, weekday?: 'long'): string {
  return new Date(ts).toLocaleDateString(undefined, { weekday, month: 'short', day: 'numeric' });
}

export function formatSpan({ startTs, endTs }: TripSummary): string {
  return `${formatClock(startTs)} – ${formatClock(endTs)}`;
}

export function weekLine({ drives, distanceKm }: Totals): string {
  if (drives === 0) return 'No drives this week';
  return `${formatCount(drives, 'drive')} this week · ${formatKm(distanceKm)}`;
}
