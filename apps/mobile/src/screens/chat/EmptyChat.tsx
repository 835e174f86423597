import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useMembers } from '../../hooks/use-circle';

export function EmptyChat({ onInvite }: { onInvite(): void }): ReactNode {
  const isAlone = useMembers().length === 1;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState
        glyph={MessageSquare}
        title="Say hello"
        body="Only your circle can read this chat. Each person sees it from the moment they join."
      >
        {isAlone && <Button label="Invite someone" variant="outline" onPress={onInvite} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
