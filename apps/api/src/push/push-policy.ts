import type { NewRecord } from '@homeport/shared';
import type { PushKind, PushMessage } from './push-sender';

interface FixedText {
  title: string;
  body: string;
}

/** A push as it leaves the server. With no `notification` it is silent. */
export interface OutgoingPush extends PushMessage {
  token: string;
  notification?: FixedText;
}

const OPEN_THE_APP = 'Open Homeport to see it.';

const FIXED_TEXT: Record<PushKind, FixedText | undefined> = {
  alert: { title: 'Someone in your circle may need help', body: 'Open Homeport now.' },
  alert_news: { title: 'Safety update from your circle', body: OPEN_THE_APP },
  lost: { title: 'A phone was marked lost or found', body: OPEN_THE_APP },
  request: { title: 'Request update from your circle', body: OPEN_THE_APP },
  place: { title: 'Place alert from your circle', body: OPEN_THE_APP },
  // A phone can hold chat while its owner drives only if the system shows nothing by itself.
  chat: undefined,
  circle: undefined,
};

export function pushKindOf({ type, subject }: Pick<NewRecord, 'type' | 'subject'>): PushKind {
  switch (type) {
    case 'alert':
      return subject?.effect === 'set' ? 'alert' : 'alert_news';
    case 'lost':
    case 'request':
      return type;
    case 'place_event':
      return 'place';
    case 'message':
    case 'reaction':
      return 'chat';
    default:
      return 'circle';
  }
}

/** iOS lets only a few silent pushes through in an hour, so what is urgent has to be visible. */
export function outgoingPush(token: string, message: PushMessage): OutgoingPush {
  const { priority, kind, ciphertextRef } = message;
  const notification = priority === 'high' ? FIXED_TEXT[kind] : undefined;
  return { token, priority, kind, ciphertextRef, notification };
}
