import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useMembers } from '../../hooks/use-circle';
import { PaletteContext } from '../../theme/palette-context';
import { CEREMONY } from '../../theme/palettes';
import { SPACE } from '../../theme/tokens';

export function Pitch({ isCovered }: { isCovered: boolean }): ReactNode {
  return (
    <PaletteContext value={CEREMONY}>
      <View style={styles.pitch}>
        <View style={styles.family}>
          {useMembers().map((member) => (
            <Avatar key={member.id} person={member} size="small" />
          ))}
        </View>
        <Text role="heading" variant="sheetTitle">
          {isCovered ? 'Everyone is covered' : 'One pays, everyone gets it'}
        </Text>
        <Text variant="detail" tone="secondary">
          SOS, crash detection and all other safety features are always free.
        </Text>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACE.xs, padding: SPACE.lg, backgroundColor: CEREMONY.page },
  family: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginBottom: SPACE.xs },
});
