import { MINUTE_MS } from '@homeport/shared';
import { nameOf, type Circle } from '../circles/circle';
import { isVague } from '../location/fix-filter';
import { freshnessLabel } from '../location/freshness';
import { formatDistance, formatMoment } from '../words/format';
import type { Alert, AlertEnd, Delivery } from './alert';
import type { AlertLocation } from './alert-record';

export const KIND_WORDS: Record<Alert['kind'], { badge: string; name: string }> = {
  sos: { badge: 'SOS', name: 'SOS' },
  crash_unanswered: { badge: 'Crash', name: 'Possible crash' },
  walk_silent: { badge: 'Silent', name: 'Silent on a walk' },
};

export const DELIVERY_WORDS: Record<Delivery, string> = {
  sent: 'Sent',
  waiting: "Not sent yet. We'll keep trying.",
  failed: 'Not sent. Something went wrong.',
};

export function myAlertHeadline({ kind }: Alert): string {
  return kind === 'sos' ? 'Your SOS is on' : 'Your crash alert is on';
}

export function alertHeadline(alert: Alert, circle: Circle): string {
  if (alert.end) return endHeadline(alert, alert.end, circle);
  if (alert.isMine) return myAlertHeadline(alert);

  const name = nameOf(circle, alert.memberId);
  switch (alert.kind) {
    case 'sos':
      return `${name} sent an SOS`;
    case 'crash_unanswered':
      return `${name} may have been in a crash`;
    case 'walk_silent':
      return `${name}'s phone went silent on a walk`;
  }
}

function endHeadline({ isMine, memberId }: Alert, end: AlertEnd, circle: Circle): string {
  const name = nameOf(circle, memberId);
  switch (end.outcome) {
    case 'safe':
      return isMine ? "You said you're safe" : `${name} is safe`;
    case 'reconnected':
      return `${isMine ? 'Your' : `${name}'s`} phone is back in touch`;
    case 'closed': {
      const closer = end.byId === circle.myId ? 'You' : nameOf(circle, end.byId);
      return `${closer} closed ${isMine ? 'your' : `${name}'s`} alert`;
    }
  }
}

/** What happened, and when. */
export function alertStory(alert: Alert, now: number): string {
  const when = formatMoment(alert.ts, now);
  if (alert.end) {
    const span = `${KIND_WORDS[alert.kind].name} at ${when}, ended at ${formatMoment(alert.end.ts, now)}.`;
    if (alert.end.outcome !== 'closed') return span;
    return `${span} ${alert.isMine ? 'Send an SOS if you need help.' : "They haven't said they're safe."}`;
  }

  switch (alert.kind) {
    case 'sos':
      return `Asked for help at ${when}.`;
    case 'crash_unanswered':
      return alert.hasAskedForHelp
        ? `Asked for help after an impact at ${when}.`
        : `No answer after an impact at ${when}.`;
    case 'walk_silent':
      return `Last heard from at ${when}.`;
  }
}

export function locationLine(location: AlertLocation, now: number): string {
  const age =
    now - location.ts < MINUTE_MS
      ? 'Located just now'
      : `Last located ${freshnessLabel(location.ts, now)}`;
  return isVague(location) ? `${age}, within ${formatDistance(location.accuracyM)}` : age;
}

export function coordinatesOf({ lat, lon }: AlertLocation): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
