import { nameOf, seatOf, type Circle } from '../circles/circle';
import { CARD_RECORD, LOST_RECORD, NAME_RECORD, ROTATION_RECORD } from '../circles/circle-records';
import type { Rotation } from '../circles/rotation';
import type { Core } from '../core/create-core';
import { PLACE_RECORD } from '../places/place';
import { OPENING_RECORD } from '../requests/request-records';
import { ALERT_RECORD, type AlertBody } from '../safety/alert-record';
import type { Received, RecordKind } from '../ws/record-kind';
import type { ChatHistory } from './history';

/** Writes what happens in a circle into its chat. No one sends these lines, so no one can fake one. */
export function logActivity({ circles, records }: Core, history: ChatHistory): void {
  function lineFor<Body>(
    kind: RecordKind<Body>,
    word: (circle: Circle, record: Received<Body>) => string | undefined,
  ): void {
    records.on(kind, (record) => {
      if (record.isFromBeforeJoining) return;
      const text = word(circles.get(record.circleId), record);
      if (text)
        history.append(record.circleId, { kind: 'line', id: record.id, ts: record.ts, text });
    });
  }

  lineFor(CARD_RECORD, (_circle, { body, isMine }) =>
    body.isJoining && !isMine ? `${body.profile.name} joined` : undefined,
  );
  lineFor(ROTATION_RECORD, (circle, { senderId, body }) => departures(circle, senderId, body));
  lineFor(NAME_RECORD, (circle, { senderId, body, isMine }) => {
    const isFirstName = isMine && history.count(circle.id) === 0;
    return isFirstName ? undefined : `${who(circle, senderId)} named the circle ${body.name}`;
  });
  lineFor(
    PLACE_RECORD,
    (circle, { senderId, body }) =>
      `${who(circle, senderId)} ${body.change} the place ${body.place.name}`,
  );
  lineFor(LOST_RECORD, (circle, { senderId, body: { memberId, isLost } }) => {
    const phone = `${whose(circle, memberId)} phone`;
    return `${who(circle, senderId)} marked ${phone} ${isLost ? 'lost' : 'found'}`;
  });

  records.on(ALERT_RECORD, ({ circleId, id, ts, senderId, body, isFromBeforeJoining }) => {
    if (isFromBeforeJoining) return;
    const text = alertLine(circles.get(circleId), senderId, body);
    history.appendOnce(circleId, { kind: 'line', id, ts, text, isAlert: true });
  });

  records.on(OPENING_RECORD, ({ circleId, id, ts, senderId, body, isFromBeforeJoining }) => {
    // No one ever closes the journey of a member who left during it, so every joiner gets it.
    if (isFromBeforeJoining && !seatOf(circles.get(circleId), senderId)) return;
    history.append(circleId, { kind: 'request', id, ts, senderId, requestKind: body.kind });
  });
}

function who(circle: Circle, memberId: string): string {
  return memberId === circle.myId ? 'You' : nameOf(circle, memberId);
}

function whose(circle: Circle, memberId: string): string {
  return memberId === circle.myId ? 'your' : `${nameOf(circle, memberId)}'s`;
}

/** Empty for a rotation that only retires a key. */
function departures(circle: Circle, senderId: string, { leftIds, removedId }: Rotation): string {
  const lines = leftIds.map((id) => `${nameOf(circle, id)} left`);
  if (removedId) lines.push(`${who(circle, senderId)} removed ${nameOf(circle, removedId)}`);
  return lines.join('\n');
}

function alertLine(circle: Circle, senderId: string, { kind }: AlertBody): string {
  switch (kind) {
    case 'sos':
      return `${who(circle, senderId)} sent an SOS`;
    case 'crash_unanswered':
      return `Crash alert from ${whose(circle, senderId)} phone`;
    case 'walk_silent':
      return `No word from ${whose(circle, senderId)} phone during a walk`;
  }
}
