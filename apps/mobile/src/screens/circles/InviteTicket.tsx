import { formatCode } from '@homeport/crypto';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { usePalette } from '../../theme/palette-context';
import { RADIUS, SPACE } from '../../theme/tokens';

/** The code, over the faces of the people that it leads to. */
export function InviteTicket({ code }: { code: string }): ReactNode {
  return (
    <View style={[styles.ticket, { backgroundColor: usePalette().panel }]}>
      <Text
        variant="code"
        tone="action"
        isCentred
        selectable
        aria-label={`Invite code ${[...code].join(' ')}`}
      >
        {formatCode(code)}
      </Text>
      <Text variant="capitals" tone="secondary" isCentred numberOfLines={1}>
        {useCircle().name}
      </Text>
      <View style={styles.faces}>
        {useMembers().map((member) => (
          <Avatar key={member.id} person={member} size="small" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    alignSelf: 'stretch',
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.sheet,
  },
  faces: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.xs },
});
