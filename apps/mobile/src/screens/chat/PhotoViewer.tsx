import type { ReactNode } from 'react';
import { Animated, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { timeOf } from '../../chat/chat-words';
import type { Message } from '../../chat/entry';
import { nameOf } from '../../circles/circle';
import { TopBar } from '../../components/TopBar';
import { useIsInFront } from '../../components/use-is-in-front';
import { useCircle } from '../../hooks/use-circle';
import { PaletteContext } from '../../theme/palette-context';
import { DARK } from '../../theme/palettes';
import { useZoom } from './use-zoom';

interface PhotoViewerProps {
  message: Message;
  uri: string;
  onClose(): void;
}

export function PhotoViewer({ message, uri, onClose }: PhotoViewerProps): ReactNode {
  const title = `Photo from ${nameOf(useCircle(), message.senderId)}`;
  const { stage, style } = useZoom();
  if (!useIsInFront()) return null;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <PaletteContext value={DARK}>
        <StatusBar barStyle="light-content" />
        <TopBar title={title} status={timeOf(message)} onBack={onClose} />
        <View {...stage} style={styles.stage}>
          <Animated.Image
            accessible
            aria-label={title}
            source={{ uri }}
            resizeMode="contain"
            style={[styles.photo, style]}
          />
        </View>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: DARK.page },
  photo: { flex: 1 },
});
