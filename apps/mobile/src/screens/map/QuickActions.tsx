import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useMembers } from '../../hooks/use-circle';
import { usePalette } from '../../theme/palette-context';
import { SPACE } from '../../theme/tokens';
import { CheckInButton } from '../requests/CheckInButton';

interface QuickActionsProps {
  onPickMeUp(): void;
  onSos(): void;
}

export function QuickActions({ onPickMeUp, onSos }: QuickActionsProps): ReactNode {
  const { panel, divider } = usePalette();
  const isAlone = useMembers().length === 1;
  return (
    <View style={[styles.row, { backgroundColor: panel, borderColor: divider }]}>
      {!isAlone && <CheckInButton style={styles.button} />}
      {!isAlone && (
        <Button label="Pick me up" variant="outline" style={styles.button} onPress={onPickMeUp} />
      )}
      <Button label="SOS" variant="alarm" style={styles.button} onPress={onSos} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '28%', paddingHorizontal: SPACE.xs },
});
