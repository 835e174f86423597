import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../theme/palette-context';

const PIN_WITH_HOUSE =
  'M32 3C21.5 3 13.5 11 13.5 21.3c0 12.2 12.6 22 18.5 27.2 5.9-5.2 18.5-15 18.5-27.2C50.5 11 42.5 3 32 3zM32 11.5l9.5 8.3V30h-6.3v-6.5h-6.4V30h-6.3V19.8z';
const WAVES = 'M8 56q4-4 8 0t8 0 8 0 8 0 8 0 8 0';

/** Homeport's mark: a pin that holds a house, over water. */
export function Mark({ size }: { size: number }): ReactNode {
  const { action, text } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path d={PIN_WITH_HOUSE} fill={text} fillRule="evenodd" />
      <Path d={WAVES} fill="none" stroke={action} strokeWidth={3.5} strokeLinecap="round" />
    </Svg>
  );
}
