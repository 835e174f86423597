import { useStore } from 'zustand';
import { useApp } from './use-app';

const MOST_SHOWN = 99;

/** How many messages are unread in a circle's chat, if any are. */
export function useUnreadBadge(circleId: string): string | undefined {
  const count = useStore(useApp().chat.unread.storeOf(circleId), (unread) => unread.count);
  if (count === 0) return undefined;
  return count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);
}
