import { membersOf, type Circle, type Member } from '../circles/circle';
import { formatCount } from '../words/format';
import type { Alert } from './alert';
import type { Reply } from './alert-record';

export interface Responder {
  member: Member;
  reply?: Reply;
}

const ORDER = ['coming', 'seen', undefined];

/** Everyone that an alert went to, each once, and those who are coming first. */
export function respondersTo(alerts: Alert[], circles: Circle[]): Responder[] {
  const seated = alerts
    .flatMap(({ circleId, memberId, replies }) => {
      const circle = circles.find(({ id }) => id === circleId);
      if (!circle) return [];
      return membersOf(circle)
        .filter(({ id }) => id !== memberId)
        .map((member) => ({
          member,
          reply: replies[member.id],
          // Member ids differ from circle to circle, but a phone has one key.
          signKey: circle.people[member.id]?.keys.signKey,
        }));
    })
    .sort((a, b) => ORDER.indexOf(a.reply) - ORDER.indexOf(b.reply));
  return seated.filter((one) => one === seated.find(({ signKey }) => signKey === one.signKey));
}

/** Names no one, so that it can show over the lock. */
export function tallyOf(responders: Responder[]): string {
  if (responders.length === 0) return 'No one else is in your circle yet.';
  const seen = responders.filter(({ reply }) => reply !== undefined).length;
  const coming = responders.filter(({ reply }) => reply === 'coming').length;
  if (seen === 0) return 'No one has seen it yet.';
  const seenBy = `Seen by ${formatCount(seen, 'person', 'people')}.`;
  return coming === 0 ? seenBy : `${seenBy} ${formatCount(coming, 'is', 'are')} coming.`;
}
