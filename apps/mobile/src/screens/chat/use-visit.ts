import { useEffect, useState } from 'react';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

/** While the chat is on screen its messages count as read. Leaving it ends any sound. */
export function useVisit(isOnScreen: boolean): { firstUnreadId: string | undefined } {
  const { chat, tasks } = useApp();
  const circleId = useCircle().id;
  const [firstUnreadId, setFirstUnreadId] = useState<string>();

  useEffect(() => {
    if (!isOnScreen) return undefined;
    const unread = chat.unread.storeOf(circleId);
    setFirstUnreadId(unread.getState().firstId);
    // Messages are also missed with the chat open, while the app is in the background.
    const stopMarking = unread.subscribe(({ firstId }) => firstId && setFirstUnreadId(firstId));
    const stopWatching = chat.unread.watch(circleId);

    return () => {
      stopMarking();
      stopWatching();
      tasks.run(chat.player.stop());
      tasks.run(chat.recorder.stop());
    };
  }, [isOnScreen, chat, tasks, circleId]);

  return { firstUnreadId };
}
