import { HOUR_MS, MINUTE_MS } from '@homeport/shared';
import type { OutboxItem } from '../ws/outbox-item';
import type { AlertBody, AlertLocation, Outcome, Reply } from './alert-record';

const CLOSABLE_AFTER_SILENCE_MS = 10 * MINUTE_MS;
const CLOSABLE_AT_AGE_MS = 6 * HOUR_MS;

/** An alert has the same id in each circle that it went to. */
export interface AlertKey {
  circleId: string;
  id: string;
}

export interface AlertEnd {
  byId: string;
  outcome: Outcome;
  ts: number;
}

/** An alert as a phone keeps it, for one circle. */
export interface Alert extends AlertKey, AlertBody {
  memberId: string;
  isMine: boolean;
  /** When the server got it. Missing until the server has said so. */
  sentTs?: number;
  /** By member id. */
  replies: Record<string, Reply | undefined>;
  end?: AlertEnd;
  /** This phone's owner has been told of it, or needs no telling. */
  isAnnounced?: boolean;
}

export function isOpen(alert: Alert): boolean {
  return alert.end === undefined;
}

export function isMyEmergency(alert: Alert): boolean {
  return alert.isMine && isOpen(alert);
}

/**
 * Whether someone other than its sender may end an alert. A destroyed phone never says "I'm safe",
 * but no one should be able to wave away a call for help from a phone that is still calling.
 */
export function mayClose(alert: Alert, lastPointTs: number | undefined, now: number): boolean {
  if (alert.isMine || !isOpen(alert)) return false;
  const raisedTs = alert.sentTs ?? alert.ts;
  const silenceMs = now - Math.max(raisedTs, lastPointTs ?? 0);
  return silenceMs >= CLOSABLE_AFTER_SILENCE_MS || now - raisedTs >= CLOSABLE_AT_AGE_MS;
}

/** The newer of the alert's own location and the member's pin. */
export function lastKnownLocation(
  { location }: Alert,
  pin: AlertLocation | undefined,
): AlertLocation | undefined {
  if (!location) return pin;
  return pin && pin.ts >= location.ts ? pin : location;
}

/** What this phone has yet to send about an alert: the alert itself, a reply or its end. */
export function unsentAbout({ circleId, id }: AlertKey, items: OutboxItem[]): OutboxItem[] {
  return items.filter(
    (item) => item.kind === 'record' && item.circleId === circleId && item.subject?.id === id,
  );
}

export type Delivery = 'sent' | 'waiting' | 'failed';

/** It counts as sent only once the server has confirmed it for every circle. */
export function deliveryOf(alerts: Alert[], items: OutboxItem[]): Delivery {
  const unsent = alerts.flatMap((alert) => unsentAbout(alert, items));
  if (unsent.some((item) => item.refusal)) return 'failed';
  if (unsent.length > 0) return 'waiting';
  return alerts.some((alert) => isOpen(alert) && alert.sentTs === undefined) ? 'failed' : 'sent';
}
