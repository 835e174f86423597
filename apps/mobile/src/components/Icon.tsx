import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { ICON_SIZE } from '../theme/tokens';
import type { Tone } from './Text';

/** One icon, imported by itself from `lucide-react-native/icons/…` to keep the bundle small. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: keyof typeof ICON_SIZE;
  tone?: Tone;
  color?: string;
}

export function Icon({
  glyph: Drawing,
  size = 'large',
  tone = 'text',
  color,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={ICON_SIZE[size]} color={color ?? palette[tone]} />
    </View>
  );
}
