import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatLength } from '../../chat/chat-words';
import { MAX_VOICE_MS } from '../../chat/message';
import { latestBarsOf } from '../../chat/waveform';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import { usePalette } from '../../theme/palette-context';
import { MAX_TEXT_SCALE, MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';
import type { Grip } from './use-composer';
import { Waveform } from './Waveform';

function hintFor(grip: Grip, hasStopped: boolean): string | undefined {
  switch (grip) {
    case 'slidAway':
      return 'Let go to delete';
    case 'held':
      return hasStopped ? 'Let go to send' : '‹ Slide to delete';
    case 'handsFree':
      return hasStopped ? 'Ready to send' : undefined;
  }
}

export function RecordingBar({ grip }: { grip: Grip }): ReactNode {
  const palette = usePalette();
  const { isRecording, durationMs, levels, sound } = useStore(useApp().chat.recorder.store);
  const hint = hintFor(grip, sound !== undefined);
  const isDeleting = grip === 'slidAway';
  const backgroundColor = isDeleting ? palette.alarmWash : palette.panel;
  useAnnouncement(isRecording ? 'Recording' : hint);

  return (
    <View style={[styles.bar, { backgroundColor, borderColor: palette.outline }]}>
      {isRecording && <View style={[styles.dot, { backgroundColor: palette.alarm }]} />}
      <Text
        role="timer"
        variant="detailStrong"
        style={styles.time}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}
      >
        {formatLength(durationMs)} / {formatLength(MAX_VOICE_MS)}
      </Text>
      {hint ? (
        <Text
          variant="detail"
          tone={isDeleting ? 'alarm' : 'secondary'}
          style={styles.hint}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}
        >
          {hint}
        </Text>
      ) : (
        <Waveform bars={latestBarsOf(levels)} tone="action" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minHeight: MIN_HEIGHT.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginRight: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.badge },
  time: { fontVariant: ['tabular-nums'] },
  hint: { flex: 1, textAlign: 'right' },
});
