import { memo, type NamedExoticComponent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useCircle } from '../../hooks/use-circle';
import { SPACE } from '../../theme/tokens';
import { Bubble, type MessageProps } from './Bubble';
import { LinkedText } from './LinkedText';
import { PhotoBubble } from './PhotoBubble';
import { ReactionTallies } from './ReactionTallies';
import { useBubbleTones } from './use-bubble-tones';
import { VoiceBubble } from './VoiceBubble';

/** The item comes spread out, so that a new message redraws no other row. */
export const MessageRow: NamedExoticComponent<MessageProps> = memo(function MessageRow(props) {
  const { id, message, reactions, startsRun, delivery, onOpen } = props;
  const { myId, people } = useCircle();
  const isMine = message.senderId === myId;
  const sender = people[message.senderId]?.profile;

  return (
    <View style={[styles.row, isMine && styles.mine, startsRun && styles.firstOfRun]}>
      {startsRun && !isMine && sender && (
        <View aria-hidden style={styles.sender}>
          <Avatar person={sender} size="small" />
          <Text variant="detailStrong" tone="secondary" numberOfLines={1} style={styles.name}>
            {sender.name}
          </Text>
        </View>
      )}
      <ContentBubble {...props} />
      {delivery === 'failed' && (
        <Text variant="detailStrong" tone="alarm" style={styles.failure}>
          Not sent. Tap it to try again.
        </Text>
      )}
      <ReactionTallies
        reactions={reactions}
        onPress={() => onOpen({ kind: 'options', messageId: id })}
      />
    </View>
  );
});

function ContentBubble(props: MessageProps): ReactNode {
  const { content } = props.message;
  const tones = useBubbleTones(props.message);
  switch (content.type) {
    case 'photo':
      return <PhotoBubble {...props} photo={content} />;
    case 'voice':
      return <VoiceBubble {...props} note={content} />;
    case 'text':
      return (
        <Bubble {...props}>
          <LinkedText text={content.text} tone={tones.text} />
        </Bubble>
      );
  }
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingTop: SPACE.xs },
  mine: { alignItems: 'flex-end' },
  firstOfRun: { paddingTop: SPACE.md },
  sender: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  name: { flexShrink: 1 },
  failure: { paddingTop: SPACE.xs },
});
