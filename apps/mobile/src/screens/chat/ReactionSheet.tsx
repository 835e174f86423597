import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { describeContent } from '../../chat/chat-words';
import type { MessageItem } from '../../chat/feed';
import { tally } from '../../chat/reactions';
import { nameOf } from '../../circles/circle';
import { Inset } from '../../components/Inset';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';
import { LinkedText } from './LinkedText';

const EMOJI = ['👍', '❤️', '😂', '😮', '😢', '🙏'];

export function ReactionSheet({
  item,
  onClose,
}: {
  item: MessageItem;
  onClose(): void;
}): ReactNode {
  const { chat, ports } = useApp();
  const circle = useCircle();
  const palette = usePalette();
  const mine = item.reactions?.[circle.myId];

  function choose(emoji: string): void {
    chat.react(circle.id, item.id, emoji === mine ? null : emoji);
    ports.haptics.play('tick');
    onClose();
  }

  const choices = EMOJI.map((emoji) => (
    <Pressable
      key={emoji}
      role="button"
      aria-label={emoji === mine ? `Remove ${emoji}` : `React with ${emoji}`}
      onPress={() => choose(emoji)}
      style={({ pressed }) => [
        styles.choice,
        (pressed || emoji === mine) && { backgroundColor: palette.panelPressed },
        emoji === mine && { borderColor: palette.action },
      ]}
    >
      <Text variant="headline" allowFontScaling={false}>
        {emoji}
      </Text>
    </Pressable>
  ));

  return (
    <Sheet
      title={nameOf(circle, item.message.senderId)}
      onClose={onClose}
      footer={<View style={styles.choices}>{choices}</View>}
    >
      <Inset>
        <View style={[styles.quote, { borderColor: palette.divider }]}>
          <LinkedText isSelectable text={describeContent(item.message.content)} />
        </View>
        {tally(item.reactions).map(({ emoji, memberIds }) => (
          <Text key={emoji} tone="secondary">
            {emoji} {memberIds.map((id) => nameOf(circle, id)).join(', ')}
          </Text>
        ))}
      </Inset>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, paddingLeft: SPACE.md },
  choices: { flexDirection: 'row' },
  choice: {
    flex: 1,
    minHeight: MIN_HEIGHT.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
