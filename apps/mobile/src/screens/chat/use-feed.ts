import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shapeFeed, type FeedItem } from '../../chat/feed';
import { chatItemsOf } from '../../chat/outgoing';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

interface LiveFeed {
  items: FeedItem[];
  hasOlder: boolean;
  loadOlder(): void;
}

export function useFeed(firstUnreadId: string | undefined): LiveFeed {
  const { chat, outbox } = useApp();
  const { id: circleId, myId } = useCircle();
  const transcript = useMemo(() => chat.open(circleId), [chat, circleId]);
  useEffect(() => transcript.follow(), [transcript]);

  const loaded = useStore(transcript.store);
  const acknowledged = useStore(chat.outgoing.acknowledgedOf(circleId)).items;
  const unsent = useStore(
    outbox.store,
    useShallow(({ items }) => chatItemsOf(items, circleId)),
  );
  const items = useMemo(
    () => shapeFeed({ loaded, acknowledged, unsent, myId, firstUnreadId }),
    [loaded, acknowledged, unsent, myId, firstUnreadId],
  );
  return { items, hasOlder: loaded.from > 0, loadOlder: transcript.loadOlder };
}
