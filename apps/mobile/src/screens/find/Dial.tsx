import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/palette-context';
import { SPACE } from '../../theme/tokens';

const SIDE = 264;

/** The two rings around the arrow, or around the member once they are near. */
export function Dial({ isLit, children }: { isLit?: boolean; children: ReactNode }): ReactNode {
  const { action, divider, panel } = usePalette();
  const borderColor = isLit ? action : divider;
  return (
    <View style={[styles.outer, { borderColor }]}>
      <View style={[styles.inner, { borderColor, backgroundColor: isLit ? action : panel }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outer: { width: SIDE, height: SIDE, padding: SPACE.lg, borderWidth: 1, borderRadius: SIDE },
  inner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SIDE,
  },
});
