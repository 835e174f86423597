import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatLength } from '../../chat/chat-words';
import type { ContentOf } from '../../chat/message';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { usePalette } from '../../theme/palette-context';
import { ICON_SIZE, SPACE } from '../../theme/tokens';
import { Bubble, type MessageProps } from './Bubble';
import { useBubbleTones } from './use-bubble-tones';
import { Waveform } from './Waveform';

export function VoiceBubble({
  note,
  ...item
}: MessageProps & { note: ContentOf<'voice'> }): ReactNode {
  const { player } = useApp().chat;
  const circleId = useCircle().id;
  const palette = usePalette();
  const tones = useBubbleTones(item.message);
  const toggle = useAction(() => player.toggle(circleId, note.mediaRef));
  const open = useStore(player.store, ({ playback }) =>
    playback?.mediaId === note.mediaRef.id ? playback : undefined,
  );
  const isPlaying = open?.status === 'playing';
  const hint = isPlaying ? 'Pauses it' : 'Plays it';

  return (
    <>
      <Bubble {...item} tap={{ hint, onPress: toggle.run }} style={styles.bubble}>
        <View style={styles.player}>
          {open?.status === 'loading' ? (
            <ActivityIndicator color={palette[tones.accent]} style={styles.spinner} />
          ) : (
            <Icon glyph={isPlaying ? Pause : Play} tone={tones.accent} />
          )}
          <Waveform
            bars={note.waveform}
            tone={tones.accent}
            progress={open && open.positionMs / note.durationMs}
          />
        </View>
        <Text variant="tag" tone={tones.quiet}>
          {open && `${formatLength(open.positionMs)} / `}
          {formatLength(note.durationMs)}
        </Text>
      </Bubble>
      <ErrorText message={toggle.error} />
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 240 },
  player: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingRight: SPACE.xs,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  spinner: { width: ICON_SIZE.large },
});
