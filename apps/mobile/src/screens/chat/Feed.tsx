import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { FeedItem } from '../../chat/feed';
import { IconButton } from '../../components/IconButton';
import { useCircle } from '../../hooks/use-circle';
import { SPACE } from '../../theme/tokens';
import { FeedRow } from './FeedRow';
import { MessageOverlay, type Overlay } from './MessageOverlay';
import { SystemRow } from './SystemRow';

const FAR_FROM_LATEST_POINTS = 400;
/** A new message moves the list only for someone who is already at its end. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface FeedProps {
  items: FeedItem[];
  hasOlder: boolean;
  onLoadOlder(): void;
  onOpenRequest(id: string): void;
}

export function Feed({ items, hasOlder, onLoadOlder, onOpenRequest }: FeedProps): ReactNode {
  const { myId } = useCircle();
  const list = useRef<FlatList<FeedItem>>(null);
  const [isFarBack, setFarBack] = useState(false);
  const [overlay, setOverlay] = useState<Overlay>();
  const showLatest = (): void => list.current?.scrollToOffset({ offset: 0 });

  const [latest] = items;
  const justSentId = latest?.kind === 'message' && latest.message.senderId === myId && latest.id;
  useEffect(() => {
    if (justSentId) showLatest();
  }, [justSentId]);

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        data={items}
        renderItem={({ item }) => (
          <FeedRow item={item} onOpen={setOverlay} onOpenRequest={onOpenRequest} />
        )}
        ListFooterComponent={
          hasOlder ? undefined : <SystemRow text="Only your circle can read this chat." />
        }
        contentContainerStyle={styles.content}
        initialNumToRender={15}
        windowSize={7}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={onLoadOlder}
        onScroll={({ nativeEvent }) =>
          setFarBack(nativeEvent.contentOffset.y > FAR_FROM_LATEST_POINTS)
        }
      />
      {isFarBack && (
        <View style={styles.corner}>
          <IconButton
            isFloating
            glyph={ChevronsDown}
            label="Go to the latest"
            onPress={showLatest}
          />
        </View>
      )}
      {overlay && (
        <MessageOverlay overlay={overlay} items={items} onClose={() => setOverlay(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  corner: { position: 'absolute', right: SPACE.lg, bottom: SPACE.md },
});
