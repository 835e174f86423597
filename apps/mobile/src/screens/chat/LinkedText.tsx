import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { splitAtLinks } from '../../chat/chat-words';
import { Text, type Tone } from '../../components/Text';
import { useApp } from '../../hooks/use-app';

interface LinkedTextProps {
  text: string;
  tone?: Tone;
  isSelectable?: boolean;
}

export function LinkedText({ text, tone, isSelectable }: LinkedTextProps): ReactNode {
  const { ports, tasks } = useApp();
  return (
    <Text tone={tone} selectable={isSelectable} style={styles.text}>
      {splitAtLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            tone={tone}
            style={styles.link}
            onPress={() => tasks.run(ports.otherApps.open(part.text))}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});
