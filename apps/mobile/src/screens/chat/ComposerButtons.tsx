import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, RADIUS } from '../../theme/tokens';
import type { ComposerState } from './use-composer';

const SLIDE_AWAY_POINTS = 80;
const SPOKEN_ACTIONS = [{ name: 'activate' }];

export function SendButton({ onPress }: { onPress(): void }): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label="Send"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? palette.actionPressed : palette.action },
      ]}
    >
      <Icon glyph={ArrowUp} tone="onAction" />
    </Pressable>
  );
}

/** Hold to record, let go to send, slide left to delete. A screen reader starts it hands-free. */
export function RecordButton({ grip, setGrip, record, letGo }: ComposerState): ReactNode {
  const backgroundColor = usePalette().action;
  const startX = useRef(0);
  return (
    <View
      accessible
      role="button"
      aria-label="Record a voice note"
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={() => record('handsFree')}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        startX.current = nativeEvent.pageX;
        record('held');
      }}
      onResponderMove={({ nativeEvent }) =>
        setGrip(startX.current - nativeEvent.pageX > SLIDE_AWAY_POINTS ? 'slidAway' : 'held')
      }
      onResponderRelease={letGo}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setGrip('handsFree')}
      style={[styles.button, grip && { backgroundColor }]}
    >
      <Icon glyph={Mic} tone={grip ? 'onAction' : 'action'} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_HEIGHT.touch,
    height: MIN_HEIGHT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
