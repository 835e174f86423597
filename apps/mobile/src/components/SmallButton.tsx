import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MAX_TEXT_SCALE, MIN_HEIGHT, SPACE } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface SmallButtonProps {
  glyph: Glyph;
  label: string;
  onPress(): void;
}

/** An icon and a word, for a bar. */
export function SmallButton({ glyph, label, onPress }: SmallButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon glyph={glyph} size="medium" tone="action" />
      <Text variant="detailStrong" tone="action" maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_HEIGHT.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  pressed: { opacity: 0.6 },
});
