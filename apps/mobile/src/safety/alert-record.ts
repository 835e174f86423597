import { Id, MINUTE_MS, Timestamp } from '@homeport/shared';
import { z } from 'zod';
import type { Core } from '../core/create-core';
import { Point } from '../location/point';
import { recordKind } from '../ws/record-kind';

const CURRENT_FOR_MS = 2 * MINUTE_MS;

const AlertLocation = Point.pick({ lat: true, lon: true, accuracyM: true, ts: true });
export type AlertLocation = z.infer<typeof AlertLocation>;

const AlertBody = z.object({
  kind: z.enum(['sos', 'crash_unanswered', 'walk_silent']),
  /** When the SOS was sent, the crash was detected, or the walker's phone was last heard from. */
  ts: Timestamp,
  location: AlertLocation.nullable(),
  /** The answer to the crash prompt was Need help. */
  hasAskedForHelp: z.boolean().optional(),
});
export type AlertBody = z.infer<typeof AlertBody>;

const Reply = z.enum(['seen', 'coming']);
export type Reply = z.infer<typeof Reply>;

/** `safe` is the sender's own word, `reconnected` their phone's, and `closed` another member's. */
const Outcome = z.enum(['safe', 'reconnected', 'closed']);
export type Outcome = z.infer<typeof Outcome>;

/** The record's id is the alert's. */
export const ALERT_RECORD = recordKind('alert', AlertBody);
export const ALERT_REPLY_RECORD = recordKind('alert', z.object({ alertId: Id, reply: Reply }));
export const ALERT_END_RECORD = recordKind(
  'alert',
  z.object({ alertId: Id, outcome: Outcome, ts: Timestamp }),
);

/** The phone's last fix however old, if this circle may have it. An alert never waits for GPS. */
export function alertLocation({ tracker, consent }: Core, circleId: string): AlertLocation | null {
  const fix = tracker.lastFix();
  if (!fix || !consent.mayShare(circleId, fix.ts)) return null;
  return AlertLocation.safeParse(fix).data ?? null;
}

/** An SOS or a crash alert ends a pause, so it may say where the phone is now, though not before. */
export function emergencyLocation(core: Core, circleId: string): AlertLocation | null {
  const { data: location } = AlertLocation.safeParse(core.tracker.lastFix());
  const isCurrent = location && core.clock.now() - location.ts <= CURRENT_FOR_MS;
  return isCurrent ? location : alertLocation(core, circleId);
}
