import { nameOf, type Circle } from '../circles/circle';
import type { Notice } from '../ports/notifier';
import { formatCount } from '../words/format';

export interface News {
  count: number;
  latest: { senderId: string; text: string };
}

export function chatNoticeId(circleId: string): string {
  return `chat/${circleId}`;
}

/** A circle's one notice, for all that is unread. It must not show what the app's lock hides. */
export function chatNotice(circle: Circle, { count, latest }: News, isLocked: boolean): Notice {
  const notice: Notice = {
    id: chatNoticeId(circle.id),
    channel: 'chat',
    title: `${formatCount(count, 'new message')} in ${circle.name}`,
    body: 'Unlock Homeport to read.',
    destination: { screen: 'Chat', circleId: circle.id },
  };
  if (isLocked) return notice;

  const sender = nameOf(circle, latest.senderId);
  if (count === 1) return { ...notice, title: `${sender} in ${circle.name}`, body: latest.text };
  return { ...notice, body: `${sender}: ${latest.text}` };
}
