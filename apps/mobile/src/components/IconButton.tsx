import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { MIN_HEIGHT, RADIUS } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import type { Tone } from './Text';

interface IconButtonProps {
  glyph: Glyph;
  /** For screen readers. */
  label: string;
  onPress(): unknown;
  tone?: Tone;
  /** Gives it a panel of its own, for use over a map. */
  isFloating?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { glyph, label, onPress, tone = 'action', isFloating } = props;
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isFloating && { backgroundColor: palette.panel, borderColor: palette.divider },
        pressed && { backgroundColor: palette.panelPressed },
      ]}
    >
      <Icon glyph={glyph} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_HEIGHT.touch,
    height: MIN_HEIGHT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
