import { MINUTE_MS, SECOND_MS } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { ALERT_RECORD, alertLocation } from '../safety/alert-record';
import type { RequestLog } from './request-log';

const SILENT_FOR_MS = 5 * MINUTE_MS;
const RENEW_EVERY_MS = 15 * SECOND_MS;

/** While this phone's owner is on a walk, keeps an alert with the server that its silence releases. */
export function holdWalkAlerts(core: Core, log: RequestLog): void {
  const { clock, stores, events, deadlines, newId, circles, records } = core;
  const heldOf = stores.perCircle<{ id?: string; fixTs?: number }>('walk-alert', {});
  const renewal = deadlines.define('walk-alert', renew);

  function isWalking(circleId: string): boolean {
    const myId = circles.find(circleId)?.myId;
    return log.active(circleId).some(({ kind, fromId }) => kind === 'walk' && fromId === myId);
  }

  function renew(circleId: string): void {
    const now = clock.now();
    const held = heldOf(circleId);
    const heldId = held.getState().id;
    // The phone may be heard from right up to its next renewal.
    const dueTs = now + RENEW_EVERY_MS + SILENT_FOR_MS;

    if (isWalking(circleId)) {
      const id = heldId ?? newId();
      const location = alertLocation(core, circleId);
      held.setState({ id, fixTs: location?.ts });
      renewal.set(now + RENEW_EVERY_MS, circleId);
      records.hold(ALERT_RECORD, {
        circleId,
        id,
        dueTs,
        body: { kind: 'walk_silent', ts: now, location },
      });
    } else if (heldId) {
      records.cancelHold({ circleId, id: heldId, dueTs });
      held.setState({ id: undefined });
    }
  }

  log.events.on('changed', renew);
  // A renewal that found only an old fix must not keep the next one out of the alert.
  events.on('fix', (fix) => {
    for (const { id: circleId } of circles.all()) {
      const { id, fixTs = 0 } = heldOf(circleId).getState();
      if (id && fix.ts - fixTs >= RENEW_EVERY_MS) renew(circleId);
    }
  });
  // A released alert's id is spent, and the rest of the walk needs another.
  records.on(ALERT_RECORD, ({ circleId, id }) => {
    if (id !== heldOf(circleId).getState().id) return;
    heldOf(circleId).setState({ id: undefined });
    renew(circleId);
  });
}
