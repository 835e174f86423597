import { END_OF_TIME } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import type { OutboxItem } from '../ws/outbox-item';
import { isMyEmergency, mayClose, unsentAbout, type Alert, type AlertKey } from './alert';
import { createAlertList, type AlertList } from './alert-list';
import { createAlertReader, isNewReply, type AlertReader } from './alert-reader';
import {
  ALERT_END_RECORD,
  ALERT_RECORD,
  ALERT_REPLY_RECORD,
  emergencyLocation,
  type AlertBody,
  type Outcome,
  type Reply,
} from './alert-record';

const MAX_WITHDRAWN = 10;

type NewAlert = Omit<AlertBody, 'location'>;

export interface Alerts {
  list: AlertList;
  events: AlertReader['events'];
  /** Sends an alert to every circle that does not have it yet. */
  raise(id: string, body: NewAlert): void;
  /** After the server has refused the alert, or a reply to it, or its end. */
  retry(id: string): void;
  reply(key: Partial<AlertKey>, reply: Reply): void;
  /** Ends every alert of this phone's own. */
  markSafe(): void;
  /** Ends this alert as a false alarm: now if it has gone out, or else if it ever does. */
  withdraw(id: string): void;
  /** Ends another member's alert. Fails while offline. */
  close(key: AlertKey): Promise<void>;
}

export function createAlerts(core: Core): Alerts {
  const { clock, circles, records, outbox, positions } = core;
  const list = createAlertList(core);
  const reader = createAlertReader(core, list);
  const withdrawn = core.stores.saved<{ ids: string[] }>('withdrawn-alerts', { ids: [] });
  const withId = (id: string): Alert[] => list.all().filter((alert) => alert.id === id);

  function follow(): void {
    core.stores.atomically(() => setEmergency(core, list.all().some(isMyEmergency)));
  }

  function end({ circleId, id }: AlertKey, outcome: Outcome): void {
    // Tried again later, a refused alert would land behind its own end and stay open.
    refusedAbout(core, { circleId, id }).forEach(outbox.discard);
    const body = { alertId: id, outcome, ts: clock.now() };
    const subject = { id, effect: 'close' } as const;
    records.send(ALERT_END_RECORD, { circleId, body, subject, push: 'high' });
    reader.takeEnd({ circleId, id }, { byId: circles.get(circleId).myId, outcome, ts: body.ts });
  }

  reader.events.on('arrived', (alert) => {
    if (!alert.isMine) return;
    if (alert.kind === 'walk_silent') end(alert, 'reconnected');
    else if (withdrawn.getState().ids.includes(alert.id)) end(alert, 'safe');
    else follow();
  });
  reader.events.on('ended', follow);
  core.events.on('circleForgotten', follow);
  core.events.on('started', follow);

  return {
    list,
    events: reader.events,
    retry: (id) => withId(id).forEach((alert) => sendAgain(core, alert)),

    raise(id, body) {
      sendToEveryCircle(core, list, { ...body, id });
      follow();
    },

    reply(key, reply) {
      const alert = list.find(key);
      if (!alert) return;
      const { myId } = circles.get(alert.circleId);
      if (!isNewReply(alert, myId, reply)) return;
      sendReply(core, alert, reply);
      reader.takeReply(alert, myId, reply);
    },

    markSafe() {
      for (const alert of list.all().filter(isMyEmergency)) end(alert, 'safe');
    },

    withdraw(id) {
      withdrawn.setState(({ ids }) => ({ ids: [id, ...ids].slice(0, MAX_WITHDRAWN) }));
      for (const alert of withId(id).filter(isMyEmergency)) end(alert, 'safe');
    },

    async close(key) {
      // The silence may be this phone's own, and the sender still calling.
      await core.snapshots.refresh(key.circleId);
      const alert = list.find(key);
      if (!alert || alert.end) return;
      if (!mayClose(alert, positions.latest(alert.circleId, alert.memberId)?.ts, clock.now())) {
        throw new UserError('Their phone was heard from lately, so only they can end this alert.');
      }
      end(alert, 'closed');
    },
  };
}

function sendToEveryCircle(core: Core, list: AlertList, raised: NewAlert & { id: string }): void {
  for (const { id: circleId, myId: memberId } of core.circles.all()) {
    if (list.find({ circleId, id: raised.id })) continue;
    const location = emergencyLocation(core, circleId);
    const alert = { ...raised, location, circleId, memberId, isMine: true, replies: {} };
    sendAlert(core, alert);
    list.add({ ...alert, isAnnounced: true });
  }
}

function sendAgain(core: Core, alert: Alert): void {
  if (alert.sentTs === undefined && !alert.end) sendAlert(core, alert);
  refusedAbout(core, alert).forEach(core.outbox.retry);
}

function refusedAbout({ outbox }: Core, key: AlertKey): OutboxItem[] {
  return unsentAbout(key, outbox.store.getState().items).filter((item) => item.refusal);
}

function sendAlert({ records }: Core, alert: Alert): void {
  const { circleId, id, kind, ts, location, hasAskedForHelp } = alert;
  const body = { kind, ts, location, hasAskedForHelp };
  records.send(ALERT_RECORD, { circleId, id, body, subject: { id, effect: 'set' }, push: 'high' });
}

function sendReply({ records }: Core, { circleId, id }: AlertKey, reply: Reply): void {
  records.send(ALERT_REPLY_RECORD, {
    circleId,
    body: { alertId: id, reply },
    subject: { id, effect: 'note' },
    push: reply === 'coming' ? 'high' : undefined,
  });
}

function setEmergency(core: Core, isEmergency: boolean): void {
  const { consent, sharing, uploads, tracker, tasks } = core;
  if (isEmergency === consent.store.getState().isEmergency) return;
  sharing.setEmergency(isEmergency);
  if (!isEmergency) return uploads.endLive('alert');
  uploads.goLive('alert', { untilTs: END_OF_TIME });
  tasks.run(tracker.locate());
}
