import { DAY_MS } from '@homeport/shared';
import type { Core } from '../core/create-core';
import type { Notice } from '../ports/notifier';
import { nextReminderTs } from './birthday-dates';
import { membersOf, type Circle } from './circle';

/** Android keeps at most 50 scheduled notifications. */
const MAX_SCHEDULED = 30;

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

  function schedule(): void {
    const reminders = remindersFor(circles.all(), clock.now());
    const ids = reminders.map(({ notice }) => notice.id);
    for (const id of scheduled.getState().ids) if (!ids.includes(id)) notices.cancel(id);
    for (const { notice, ts } of reminders) notices.schedule(notice, ts);
    scheduled.setState({ ids });
    if (reminders[0]) renewal.set(reminders[0].ts + DAY_MS);
  }

  events.on('started', schedule);
  circles.store.subscribe((state, before) => state.circles !== before.circles && schedule());
}
