import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';

/** Takes the free room of a page and puts its children in the middle. */
export function Centrepiece({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.centre}>{children}</View>;
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
});
