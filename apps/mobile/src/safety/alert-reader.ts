import { createNanoEvents, type Emitter } from 'nanoevents';
import type { Core } from '../core/create-core';
import { isOpen, type Alert, type AlertEnd, type AlertKey } from './alert';
import type { AlertList } from './alert-list';
import { ALERT_END_RECORD, ALERT_RECORD, ALERT_REPLY_RECORD, type Reply } from './alert-record';

interface AlertListeners {
  /** From the server: another member's alert, or one that the server held for this phone. */
  arrived(alert: Alert, how: { isLive: boolean }): void;
  coming(alert: Alert, memberId: string): void;
  ended(alert: Alert): void;
}

/** Applies records to the list. They may come early and repeatedly, but each has its effect once. */
export interface AlertReader {
  events: Emitter<AlertListeners>;
  takeReply(key: AlertKey, memberId: string, reply: Reply): void;
  takeEnd(key: AlertKey, end: AlertEnd): void;
}

export function isNewReply(alert: Alert, memberId: string, reply: Reply): boolean {
  const known = alert.replies[memberId];
  return isOpen(alert) && memberId !== alert.memberId && known !== reply && known !== 'coming';
}

export function createAlertReader(core: Core, list: AlertList): AlertReader {
  const { clock, records } = core;
  const events = createNanoEvents<AlertListeners>();

  function takeReply(key: AlertKey, memberId: string, reply: Reply): void {
    const alert = list.find(key);
    if (!alert || !isNewReply(alert, memberId, reply)) return;
    list.update(alert, { replies: { ...alert.replies, [memberId]: reply } });
    if (reply === 'coming') events.emit('coming', alert, memberId);
  }

  function takeEnd(key: AlertKey, claimed: AlertEnd): void {
    const alert = list.find(key);
    if (!alert) return;
    // No one can say of someone else that they are safe.
    const outcome = claimed.byId === alert.memberId ? claimed.outcome : 'closed';
    // The sender's own word is still news after another member has given up on hearing it.
    const isLateWord = alert.end?.outcome === 'closed' && outcome !== 'closed';
    if (!isOpen(alert) && !isLateWord) return;
    const end = { ...claimed, outcome };
    list.update(alert, { end });
    events.emit('ended', { ...alert, end });
  }

  function markSent(key: AlertKey, sentTs: number): void {
    if (list.find(key)?.sentTs === undefined) list.update(key, { sentTs });
  }

  records.on(ALERT_RECORD, (record) => {
    const { circleId, id, senderId, body, isMine, isLive } = record;
    if (list.find(record)) return markSent(record, record.ts);
    const alert = {
      ...body,
      circleId,
      id,
      isMine,
      memberId: senderId,
      ts: Math.min(body.ts, record.ts),
      sentTs: record.ts,
      replies: {},
      isAnnounced: record.isFromBeforeJoining,
    };
    list.add(alert);
    events.emit('arrived', alert, { isLive });
  });

  records.on(ALERT_REPLY_RECORD, ({ circleId, senderId, body }) =>
    takeReply({ circleId, id: body.alertId }, senderId, body.reply),
  );

  records.on(ALERT_END_RECORD, ({ circleId, senderId, ts, body }) => {
    const end = { byId: senderId, outcome: body.outcome, ts: Math.min(body.ts, ts) };
    takeEnd({ circleId, id: body.alertId }, end);
  });

  core.events.on('sent', (item) => {
    if (item.kind === 'record' && item.type === 'alert') markSent(item, clock.now());
  });

  return { events, takeReply, takeEnd };
}
