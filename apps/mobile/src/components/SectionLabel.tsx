import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="capitals" tone="secondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xxl, paddingBottom: SPACE.xs },
});
