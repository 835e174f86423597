import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { CircleColor, MapStyle } from '../../billing/circle-look';
import { paletteOf } from '../../theme/circle-colors';
import { mapColorsOf } from '../../theme/map-styles';
import { usePalette } from '../../theme/palette-context';

export function ColorSwatch({ color }: { color: CircleColor }): ReactNode {
  const backgroundColor = paletteOf(color, usePalette().isDark).action;
  return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
}

/** A few streets by a bay. */
export function MapSwatch({ mapStyle }: { mapStyle: MapStyle }): ReactNode {
  const { land, park, water, road } = mapColorsOf(mapStyle, usePalette().isDark);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 80 52" preserveAspectRatio="xMidYMid slice">
      <Rect width={80} height={52} fill={land} />
      <Path d="M80 14C66 16 66 30 56 36S44 46 44 52H80z" fill={water} />
      <Rect x={22} width={22} height={15} fill={park} />
      <Path d="M0 18H44L80 2M18 0V52M0 38H30L46 18V0" fill="none" stroke={road} strokeWidth={3.5} />
    </Svg>
  );
}
