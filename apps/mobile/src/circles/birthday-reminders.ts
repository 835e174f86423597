import { DAY_MS, HOUR_MS } from '@homeport/shared';
import type { Core } from '../core/create-core';
import type { Notice } from '../ports/notifier';
import { nextReminderTs } from './birthday-dates';
import { membersOf, type Circle } from './circle';

/** Android keeps at most 50 scheduled notifications. */
const MAX_SCHEDULED = 30;
/** Android's alarms are inexact. Scheduled again within this time, one would slip by a year. */
const MAY_SHOW_LATE_MS = 2 * HOUR_MS;

interface Reminder {
  notice: Notice;
  ts: number;
}

/** Soonest first, and one for each person however many circles they share with us. */
function remindersFor(circles: Circle[], now: number): Reminder[] {
  const byId = new Map<string, Reminder>();
  for (const circle of circles) {
    for (const { id, name, birthday, isMe } of membersOf(circle)) {
      if (isMe || !birthday) continue;
      const notice: Notice = {
        id: `birthday/${circle.people[id]?.keys.signKey}`,
        channel: 'circle',
        title: `It's ${name}'s birthday`,
        body: 'Send them a message.',
        destination: { screen: 'Chat', circleId: circle.id },
      };
      byId.set(notice.id, { notice, ts: nextReminderTs(birthday, now) });
    }
  }
  return [...byId.values()].sort((a, b) => a.ts - b.ts).slice(0, MAX_SCHEDULED);
}

/** The system cannot repeat a notification yearly, so each is scheduled again once it has passed. */
export function keepBirthdayReminders({
  clock,
  stores,
  events,
  deadlines,
  circles,
  notices,
}: Core): void {
  const scheduled = stores.saved<{ ids: string[] }>('birthday-reminders', { ids: [] });
  const renewal = deadlines.define('renew-birthdays', schedule);
  const zoneOffset = (): number => new Date(clock.now()).getTimezoneOffset();
  let scheduledOffset: number | undefined;

  function schedule(): void {
    const now = clock.now();
    const reminders = remindersFor(circles.all(), now - MAY_SHOW_LATE_MS);
    const ids = reminders.map(({ notice }) => notice.id);
    for (const id of scheduled.getState().ids) if (!ids.includes(id)) notices.cancel(id);
    for (const { notice, ts } of reminders) if (ts > now) notices.schedule(notice, ts);
    scheduled.setState({ ids });
    scheduledOffset = zoneOffset();
    if (reminders[0]) renewal.set(reminders[0].ts + DAY_MS);
  }

  events.on('started', schedule);
  events.on('woke', () => zoneOffset() !== scheduledOffset && schedule());
  circles.store.subscribe((state, before) => state.circles !== before.circles && schedule());
}
