import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { tally, type Reactions } from '../../chat/reactions';
import { Text } from '../../components/Text';
import { useCircle } from '../../hooks/use-circle';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';

interface ReactionTalliesProps {
  reactions: Reactions | undefined;
  onPress(): void;
}

export function ReactionTallies({ reactions, onPress }: ReactionTalliesProps): ReactNode {
  const { myId } = useCircle();
  const palette = usePalette();
  const tags = tally(reactions).map(({ emoji, memberIds }) => ({
    label: `${emoji} ${memberIds.length}`,
    borderColor: memberIds.includes(myId) ? palette.action : palette.divider,
  }));
  if (tags.length === 0) return null;

  return (
    <Pressable
      role="button"
      aria-label={`Reactions: ${tags.map(({ label }) => label).join(', ')}`}
      onPress={onPress}
      style={styles.tags}
    >
      {({ pressed }) =>
        tags.map(({ label, borderColor }) => (
          <View
            key={label}
            style={[
              styles.tag,
              { borderColor, backgroundColor: pressed ? palette.panelPressed : palette.panel },
            ]}
          >
            <Text variant="detailStrong">{label}</Text>
          </View>
        ))
      }
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The area to touch is taller than the tags, and reaches into the gaps around them.
  tags: {
    minHeight: MIN_HEIGHT.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACE.xs,
    marginTop: -SPACE.lg,
    marginBottom: -SPACE.sm,
    padding: SPACE.sm,
  },
  tag: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
