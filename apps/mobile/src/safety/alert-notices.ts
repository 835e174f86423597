import { MINUTE_MS } from '@homeport/shared';
import { nameOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import type { Notice } from '../ports/notifier';
import { formatClock } from '../words/format';
import { isMyEmergency, isOpen, type Alert, type AlertKey } from './alert';
import { alertHeadline, alertStory } from './alert-words';
import type { Alerts } from './alerts';

/** An older alert may have ended further on in the log, so it waits until that has been read. */
const RECENT_MS = 10 * MINUTE_MS;

export function announceAlerts(core: Core, { list, events, reply }: Alerts): void {
  const { clock, circles, notices } = core;

  /** The same alert, in the other circles that this phone shares with its sender. */
  function twinsOf({ circleId, id }: AlertKey): Alert[] {
    return list.all().filter((other) => other.id === id && other.circleId !== circleId);
  }

  function announce(key: AlertKey): void {
    const alert = list.find(key);
    if (!alert || alert.isAnnounced) return;
    const isKnown = isMyEmergency(alert) || twinsOf(alert).some((twin) => twin.isAnnounced);
    if (!isKnown) notices.show(alertNotice(core, alert));
    list.update(alert, { isAnnounced: true });
  }

  events.on('arrived', (alert, { isLive }) => {
    if (isLive || clock.now() - (alert.sentTs ?? 0) < RECENT_MS) announce(alert);
  });

  core.events.on('caughtUp', (circleId) => {
    for (const alert of list.all()) if (alert.circleId === circleId) announce(alert);
  });

  events.on('coming', (alert, memberId) => {
    const isMe = memberId === circles.get(alert.circleId).myId;
    if (alert.isAnnounced && !isMe) notices.show(comingNotice(core, alert, memberId));
  });

  events.on('ended', (alert) => {
    if (!alert.isAnnounced || twinsOf(alert).some(isOpen)) return;
    notices.cancel(`alert/${alert.id}`);
    const isMyDoing = alert.end?.byId === circles.get(alert.circleId).myId;
    if (!isMyDoing) notices.show(alertNotice(core, alert));
  });

  notices.onAction('alert-coming', (destination) => reply(destination, 'coming'));
}

export function alertNotice({ circles, clock }: Core, alert: Alert): Notice {
  const { circleId, id } = alert;
  const words = {
    title: alertHeadline(alert, circles.get(circleId)),
    body: alertStory(alert, clock.now()),
    destination: { screen: 'Alert', circleId, id },
  } as const;
  if (alert.end) return { ...words, id: `alert/${id}/end`, channel: 'requests' };

  const actions = alert.isMine ? undefined : [{ id: 'alert-coming', title: "I'm coming" }];
  return { ...words, id: `alert/${id}`, channel: 'alerts', actions };
}

function comingNotice({ circles }: Core, alert: Alert, memberId: string): Notice {
  const { circleId, id } = alert;
  const circle = circles.get(circleId);
  const name = nameOf(circle, memberId);
  return {
    id: `alert/${id}/coming/${memberId}`,
    channel: 'requests',
    title: alert.isMine
      ? `${name} is coming`
      : `${name} is going to ${nameOf(circle, alert.memberId)}`,
    body: `In answer to the alert at ${formatClock(alert.ts)}.`,
    destination: { screen: 'Alert', circleId, id },
  };
}
