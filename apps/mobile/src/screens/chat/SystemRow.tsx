import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SystemLine } from '../../chat/entry';
import { Text } from '../../components/Text';
import { SPACE } from '../../theme/tokens';

export function SystemRow({ text, isAlert }: Pick<SystemLine, 'text' | 'isAlert'>): ReactNode {
  return (
    <Text
      variant={isAlert ? 'detailStrong' : 'detail'}
      tone={isAlert ? 'alarm' : 'secondary'}
      isCentred
      style={styles.line}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: SPACE.md, paddingHorizontal: SPACE.lg } });
