import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { TYPE } from '../theme/tokens';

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
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[TYPE[variant], { color, textAlign: isCentred ? 'center' : 'left' }, style]}
    />
  );
}
