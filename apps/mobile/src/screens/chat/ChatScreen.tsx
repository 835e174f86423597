import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useIsCovered } from '../../components/Cover';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { formatCount } from '../../words/format';
import { Composer } from './Composer';
import { EmptyChat } from './EmptyChat';
import { Feed } from './Feed';
import { useFeed } from './use-feed';
import { useVisit } from './use-visit';

interface ChatScreenProps {
  /** A tab stays mounted behind the others. */
  isFocused: boolean;
  onInvite(): void;
  onOpenRequest(id: string): void;
  onSubscribe(): void;
}

export function ChatScreen(props: ChatScreenProps): ReactNode {
  const { isFocused, onInvite, onOpenRequest, onSubscribe } = props;
  const isCovered = useIsCovered();
  const { firstUnreadId } = useVisit(isFocused && !isCovered);
  const { items, hasOlder, loadOlder } = useFeed(firstUnreadId);
  const isOffline = useStore(useApp().link.store, ({ status }) => status === 'offline');
  const isWaiting = items.some((item) => item.kind === 'message' && item.delivery === 'sending');
  const people = formatCount(useMembers().length, 'person', 'people');

  return (
    <Screen
      isFixed
      title={useCircle().name}
      status={isOffline ? 'Offline' : `Private chat · ${people}`}
      statusTone={isOffline ? 'caution' : 'secondary'}
    >
      {isOffline && isWaiting && (
        <Banner glyph={CloudOff} message="Not sent yet. We'll keep trying." />
      )}
      {items.length === 0 ? (
        <EmptyChat onInvite={onInvite} />
      ) : (
        <Feed
          items={items}
          hasOlder={hasOlder}
          onLoadOlder={loadOlder}
          onOpenRequest={onOpenRequest}
        />
      )}
      <Composer onSubscribe={onSubscribe} />
    </Screen>
  );
}
