import type { Core } from '../core/create-core';
import { nameOf } from './circle';
import { CARD_RECORD, LOST_RECORD } from './circle-records';

/** No one comes to see you, and no pause is overridden, without a notification saying so. */
export function announceCircleChanges({ circles, records, notices }: Core): void {
  records.on(CARD_RECORD, ({ circleId, senderId, body, isMine, isFromBeforeJoining }) => {
    if (!body.isJoining || isMine || isFromBeforeJoining) return;
    notices.show({
      id: `joined/${senderId}`,
      channel: 'circle',
      title: `${body.profile.name} joined ${circles.get(circleId).name}`,
      body: 'You can now see each other on the map.',
      destination: { screen: 'Member', circleId, id: senderId },
    });
  });

  records.on(LOST_RECORD, ({ circleId, senderId, body: { memberId, isLost }, isMine }) => {
    if (isMine) return;
    const circle = circles.get(circleId);
    const whose = memberId === circle.myId ? 'your' : `${nameOf(circle, memberId)}'s`;
    notices.show({
      id: `lost/${memberId}`,
      channel: 'requests',
      title: `${nameOf(circle, senderId)} marked ${whose} phone ${isLost ? 'lost' : 'found'}`,
      body: isLost
        ? `It shares its location with ${circle.name} every 2 minutes, even if paused.`
        : 'Its sharing is back to normal.',
      destination: { screen: 'Member', circleId, id: memberId },
    });
  });
}
