import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../theme/palette-context';
import { ALARM_FILL, type Palette } from '../theme/palettes';
import { MAX_TEXT_SCALE, MIN_HEIGHT, RADIUS, SPACE } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

/** One `filled` a screen. `alarm` is only for SOS and crash, and `danger` for what cannot be undone. */
export type ButtonVariant = 'filled' | 'outline' | 'quiet' | 'danger' | 'alarm';

interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: ButtonVariant;
  glyph?: Glyph;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  fill: string;
  pressed: string;
  edge: string;
  text: string;
}

function colorsOf(variant: ButtonVariant, palette: Palette): ButtonColors {
  const unfilled = { fill: 'transparent', pressed: palette.panelPressed };
  switch (variant) {
    case 'filled':
      return {
        fill: palette.action,
        pressed: palette.actionPressed,
        edge: 'transparent',
        text: palette.onAction,
      };
    case 'outline':
      return { ...unfilled, edge: palette.outline, text: palette.text };
    case 'quiet':
      return { ...unfilled, edge: 'transparent', text: palette.action };
    case 'danger':
      return { ...unfilled, edge: palette.alarm, text: palette.alarm };
    case 'alarm':
      return { ...ALARM_FILL, edge: palette.alarm };
  }
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'filled', glyph, isBusy, isDisabled, style } = props;
  const colors = colorsOf(variant, usePalette());
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.pressed : colors.fill, borderColor: colors.edge },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors.text} />}
      {glyph && !isBusy && <Icon glyph={glyph} size="medium" color={colors.text} />}
      <Text
        variant="strong"
        isCentred
        maxFontSizeMultiplier={MAX_TEXT_SCALE.control}
        style={[styles.label, { color: colors.text }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_HEIGHT.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
