import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { usePalette } from '../theme/palette-context';
import { MEMBER_COLORS } from '../theme/palettes';
import { Centrepiece } from './Centrepiece';

const SIDE = 232;
const MIDDLE = SIDE / 2;
const FAMILY = [
  { x: 20, y: 38, side: 30, color: MEMBER_COLORS.marigold },
  { x: 180, y: 30, side: 24, color: MEMBER_COLORS.orchid },
  { x: 172, y: 140, side: 30, color: MEMBER_COLORS.sky },
  { x: 44, y: 192, side: 24, color: MEMBER_COLORS.fern },
];

/** The picture on a ceremony page: a family in orbit around the mark or an icon. */
export function Halo({ children }: { children: ReactNode }): ReactNode {
  const { divider, panel } = usePalette();
  return (
    <Centrepiece>
      <View aria-hidden>
        <Svg width={SIDE} height={SIDE}>
          <Circle cx={MIDDLE} cy={MIDDLE} r={106} fill="none" stroke={divider} />
          <Circle cx={MIDDLE} cy={MIDDLE} r={82} fill="none" stroke={divider} />
          <Circle cx={MIDDLE} cy={MIDDLE} r={58} fill={panel} />
          {FAMILY.map(({ x, y, side, color }) => (
            <Rect key={color} x={x} y={y} width={side} height={side} rx={side * 0.3} fill={color} />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
      </View>
    </Centrepiece>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center' } });
