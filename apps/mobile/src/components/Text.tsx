import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { MAX_TEXT_SCALE, TYPE } from '../theme/tokens';

/** Headings stop growing here, or they would push a countdown or a code off the screen. */
const LARGEST_SCALED_SIZE = 36;

export type Tone = 'text' | 'secondary' | 'action' | 'onAction' | 'alarm' | 'caution';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  isCentred,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = usePalette()[tone];
  const roomToGrow = Math.max(1, LARGEST_SCALED_SIZE / TYPE[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_TEXT_SCALE.content, roomToGrow)}
      {...rest}
      style={[TYPE[variant], { color, textAlign: isCentred ? 'center' : 'left' }, style]}
    />
  );
}
