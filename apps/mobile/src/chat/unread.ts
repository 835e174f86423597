import type { Cancel } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import type { Lock } from '../lock/lock';
import { chatNotice, chatNoticeId, type News } from './chat-notice';
import { describeContent } from './chat-words';
import type { Message } from './entry';

interface UnreadState {
  count: number;
  firstId?: string;
  /** The latest message, until a notice has told of it. It is saved, so a hold outlasts a restart. */
  untold?: News['latest'];
}

/** Counts the messages that have not been seen, and decides when a notice tells of them. */
export interface Unread {
  storeOf(circleId: string): StoreApi<UnreadState>;
  /** A message that is not live waits for the end of its backlog. */
  add(circleId: string, message: Message, how: { isLive: boolean }): void;
  /** Says that the circle's chat is on screen, until cancelled. */
  watch(circleId: string): Cancel;
}

export function createUnread(core: Core, lock: Lock): Unread {
  const { ports, stores, events, circles, tracker, notices } = core;
  const storeOf = stores.perCircle<UnreadState>('chat/unread', { count: 0 });
  let watchedId: string | undefined;

  function isBeingRead(circleId: string): boolean {
    return circleId === watchedId && ports.lifecycle.visibility() === 'active';
  }

  function tell(circleId: string): void {
    const { count, untold } = storeOf(circleId).getState();
    if (!untold || tracker.store.getState().isDriving) return;
    const { isLocked, isVeiled } = lock.store.getState();
    notices.show(
      chatNotice(circles.get(circleId), { count, latest: untold }, isLocked || isVeiled),
    );
    storeOf(circleId).setState({ untold: undefined });
  }

  function markWatchedRead(): void {
    if (!watchedId || !isBeingRead(watchedId)) return;
    storeOf(watchedId).setState({ count: 0 }, true);
    notices.cancel(chatNoticeId(watchedId));
  }

  tracker.store.subscribe(({ isDriving }, before) => {
    if (before.isDriving && !isDriving) for (const { id } of circles.all()) tell(id);
  });
  events.on('caughtUp', tell);
  events.on('opened', markWatchedRead);
  events.on('circleForgotten', (circleId) => notices.cancel(chatNoticeId(circleId)));

  return {
    storeOf,

    add(circleId, { id, senderId, content }, { isLive }) {
      if (isBeingRead(circleId)) return;
      storeOf(circleId).setState(({ count, firstId = id }) => ({
        count: count + 1,
        firstId,
        untold: { senderId, text: describeContent(content) },
      }));
      if (isLive) tell(circleId);
    },

    watch(circleId) {
      watchedId = circleId;
      markWatchedRead();
      return () => {
        watchedId = undefined;
      };
    },
  };
}
