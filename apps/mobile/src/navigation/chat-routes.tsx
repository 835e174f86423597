import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCircle } from '../hooks/use-circle';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { useStackNavigation } from './use-navigation';

export function ChatRoute(): ReactNode {
  const { navigate } = useStackNavigation();
  return (
    <ChatScreen
      key={useCircle().id}
      isFocused={useIsFocused()}
      onInvite={() => navigate('Invite')}
      onOpenRequest={(id) => navigate('Request', { id })}
      onSubscribe={() => navigate('Subscription')}
    />
  );
}
