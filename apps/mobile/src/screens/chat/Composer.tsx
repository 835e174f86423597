import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { useApp } from '../../hooks/use-app';
import { usePalette } from '../../theme/palette-context';
import { MAX_TEXT_SCALE, MIN_HEIGHT, RADIUS, SPACE, TYPE } from '../../theme/tokens';
import { RecordButton, SendButton } from './ComposerButtons';
import { PhotoButton } from './PhotoButton';
import { RecordingBar } from './RecordingBar';
import { useComposer } from './use-composer';

const MOST_LINES_SHOWN = 5;

export function Composer({ onSubscribe }: { onSubscribe(): void }): ReactNode {
  const { permissions } = useApp().ports;
  const palette = usePalette();
  const composer = useComposer();
  const { text, grip } = composer;
  const canSend = grip ? grip === 'handsFree' : text.trim() !== '';
  const colors = {
    color: palette.text,
    backgroundColor: palette.panel,
    borderColor: palette.outline,
  };

  return (
    <View style={[styles.composer, { borderColor: palette.divider }]}>
      <ErrorText message={composer.error} />
      <View style={styles.line}>
        {!grip && <PhotoButton onSubscribe={onSubscribe} />}
        {grip === 'handsFree' && (
          <IconButton
            glyph={Trash}
            label="Delete voice note"
            tone="alarm"
            onPress={composer.deleteNote}
          />
        )}
        {grip ? (
          <RecordingBar grip={grip} />
        ) : (
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={palette.secondary}
            selectionColor={palette.action}
            keyboardAppearance={palette.isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.content}
            value={text}
            onChangeText={composer.setText}
            style={[styles.input, colors]}
          />
        )}
        {canSend ? <SendButton onPress={composer.send} /> : <RecordButton {...composer} />}
      </View>
      {composer.isMicrophoneRefused && (
        <ConfirmSheet
          title="Allow the microphone"
          consequence="To record a voice note, allow the microphone for Homeport in your phone's settings."
          cancelLabel="Not now"
          confirmLabel="Open settings"
          onConfirm={() => permissions.openSettings('app')}
          onClose={composer.dismissRefusal}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACE.sm, padding: SPACE.sm, borderTopWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  input: {
    ...TYPE.body,
    flex: 1,
    minHeight: MIN_HEIGHT.touch,
    maxHeight: MOST_LINES_SHOWN * TYPE.body.lineHeight + 2 * SPACE.md,
    marginRight: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
