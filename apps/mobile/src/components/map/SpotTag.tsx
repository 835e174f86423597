import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/palette-context';
import { Text } from '../Text';

export const SPOT_SIDE = 28;

/** What stands for a stop or a place, the same on the map and in the list below it. */
export function SpotTag({ sign }: { sign: string }): ReactNode {
  const { action, page } = usePalette();
  return (
    <View aria-hidden style={[styles.tag, { backgroundColor: action, borderColor: page }]}>
      <Text variant="tag" tone="onAction" allowFontScaling={false}>
        {sign}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    width: SPOT_SIDE,
    height: SPOT_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: SPOT_SIDE / 2,
  },
});
