import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedItem } from '../../chat/feed';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/use-now';
import { usePalette } from '../../theme/palette-context';
import { SPACE } from '../../theme/tokens';
import { formatDay } from '../../words/format';
import { RequestCard } from '../requests/RequestCard';
import type { Overlay } from './MessageOverlay';
import { MessageRow } from './MessageRow';
import { SystemRow } from './SystemRow';

interface FeedRowProps {
  item: FeedItem;
  onOpen(overlay: Overlay): void;
  onOpenRequest(id: string): void;
}

export function FeedRow({ item, onOpen, onOpenRequest }: FeedRowProps): ReactNode {
  switch (item.kind) {
    case 'message':
      return <MessageRow {...item} onOpen={onOpen} />;
    case 'line':
      return <SystemRow text={item.text} isAlert={item.isAlert} />;
    case 'day':
      return <DayRow ts={item.ts} />;
    case 'unread':
      return <UnreadRow />;
    case 'request':
      return (
        <View style={styles.card}>
          <RequestCard
            requestId={item.id}
            kind={item.requestKind}
            fromId={item.senderId}
            onOpen={() => onOpenRequest(item.id)}
          />
        </View>
      );
  }
}

function DayRow({ ts }: { ts: number }): ReactNode {
  return (
    <Text role="heading" variant="capitals" tone="secondary" isCentred style={styles.day}>
      {formatDay(ts, useNow())}
    </Text>
  );
}

function UnreadRow(): ReactNode {
  const rule = [styles.rule, { backgroundColor: usePalette().action }];
  return (
    <View style={styles.unread}>
      <View style={rule} />
      <Text role="heading" variant="capitals" tone="action">
        New
      </Text>
      <View style={rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md },
  day: { paddingTop: SPACE.xl },
  unread: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.lg },
  rule: { flex: 1, height: 1 },
});
