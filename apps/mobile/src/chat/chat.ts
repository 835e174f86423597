import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import type { Lock } from '../lock/lock';
import { logActivity } from './activity';
import type { Message } from './entry';
import { createChatHistory } from './history';
import { createMedia, type Media } from './media';
import { MESSAGE_RECORD, REACTION_RECORD } from './message';
import { trackOutgoing, type Outgoing } from './outgoing';
import { createPlayer, type Player } from './player';
import { createRecorder, type Recorder } from './recorder';
import { createSender, type Sender } from './sender';
import { openTranscript, type Transcript } from './transcript';
import { createUnread, type Unread } from './unread';

export interface Chat extends Sender {
  open(circleId: string): Transcript;
  /** What has been typed and not yet sent. */
  draftOf(circleId: string): StoreApi<{ text: string }>;
  outgoing: Outgoing;
  unread: Unread;
  media: Media;
  player: Player;
  recorder: Recorder;
}

export function createChat(core: Core, lock: Lock): Chat {
  const { ports, stores, events, tasks, records } = core;
  const history = createChatHistory(stores);
  const unread = createUnread(core, lock);
  const media = createMedia(core);
  const player = createPlayer(core, media);

  records.on(MESSAGE_RECORD, ({ circleId, id, ts, senderId, body, isMine, isLive }) => {
    const message: Message = { ...body, kind: 'message', id, ts, senderId };
    history.append(circleId, message);
    if (!isMine) unread.add(circleId, message, { isLive });
  });
  records.on(REACTION_RECORD, ({ circleId, senderId, body }) =>
    history.react(circleId, body.messageId, senderId, body.emoji),
  );
  logActivity(core, history);
  // It listens after the history does, so that a message is never in neither.
  const outgoing = trackOutgoing(core);
  events.on('started', () => tasks.run(ports.photoPicker.removeCopies()));

  return {
    ...createSender(core, media, outgoing),
    open: (circleId) => openTranscript(history, circleId),
    draftOf: stores.perCircle('chat/draft', { text: '' }),
    outgoing,
    unread,
    media,
    player,
    recorder: createRecorder(core, player),
  };
}
