import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { describeContent, timeOf } from '../../chat/chat-words';
import type { MessageItem } from '../../chat/feed';
import { nameOf } from '../../circles/circle';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';
import type { Overlay } from './MessageOverlay';
import { useBubbleTones } from './use-bubble-tones';

const DELIVERY = {
  sending: { glyph: Clock, word: 'Sending' },
  sent: { glyph: Check, word: 'Sent' },
  failed: { glyph: CircleAlert, word: 'Not sent' },
};
const SPOKEN_ACTIONS = [{ name: 'react', label: 'React' }];

export interface MessageProps extends MessageItem {
  onOpen(overlay: Overlay): void;
}

interface BubbleProps extends MessageProps {
  children: ReactNode;
  /** Without this, a tap does what a long press does. */
  tap?: { hint: string; onPress(): unknown };
  style?: StyleProp<ViewStyle>;
}

export function Bubble({
  id,
  message,
  delivery,
  onOpen,
  children,
  tap,
  style,
}: BubbleProps): ReactNode {
  const { haptics } = useApp().ports;
  const circle = useCircle();
  const palette = usePalette();
  const tones = useBubbleTones(message);
  const progress = message.senderId === circle.myId ? DELIVERY[delivery] : undefined;
  const time = timeOf(message);
  const speaker = progress?.word ?? nameOf(circle, message.senderId);
  const openOptions = (): void => onOpen({ kind: 'options', messageId: id });

  return (
    <Pressable
      role="button"
      aria-label={`${speaker}: ${describeContent(message.content)}, ${time}`}
      accessibilityHint={tap?.hint}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={openOptions}
      onPress={() => (tap && delivery !== 'failed' ? tap.onPress() : openOptions())}
      onLongPress={() => {
        haptics.play('tick');
        openOptions();
      }}
      style={({ pressed }) => [
        styles.bubble,
        { backgroundColor: palette[pressed ? tones.pressed : tones.fill] },
        { borderColor: palette[tones.edge] },
        style,
      ]}
    >
      {children}
      <View style={styles.stamp}>
        <Text variant="tag" tone={tones.quiet}>
          {time}
        </Text>
        {progress && <Icon glyph={progress.glyph} size="small" tone={tones.quiet} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The time shares the line of a short message, and wraps under a long one.
  bubble: {
    maxWidth: '78%',
    minHeight: MIN_HEIGHT.touch - SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'flex-end',
    columnGap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.avatar,
    borderWidth: 1,
  },
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginLeft: 'auto',
    paddingRight: SPACE.xs,
  },
});
