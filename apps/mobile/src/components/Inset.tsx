import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';

/** Gives text and fields the screen's gutters. Rows bring their own. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({ inset: { gap: SPACE.md, padding: SPACE.lg } });
