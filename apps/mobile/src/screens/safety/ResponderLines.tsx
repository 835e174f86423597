import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import type { Responder } from '../../safety/responders';
import { SPACE } from '../../theme/tokens';

const REPLY_WORDS = { coming: 'Coming', seen: 'Seen', none: 'Not seen yet' };

export function ResponderLines({ responders }: { responders: Responder[] }): ReactNode {
  return responders.map(({ member, reply }) => (
    <View key={member.id} accessible style={styles.line}>
      <Avatar person={member} size="small" isGrey={!reply} />
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {member.isMe ? 'You' : member.name}
      </Text>
      <Text
        variant={reply === 'coming' ? 'strong' : 'detail'}
        tone={reply === 'coming' ? 'action' : 'secondary'}
      >
        {REPLY_WORDS[reply ?? 'none']}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  name: { flex: 1 },
});
