import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { ContentOf } from '../../chat/message';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/palette-context';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Bubble, type MessageProps } from './Bubble';
import { usePhoto } from './use-photo';

const TALLEST_RATIO = 3 / 4;
const WIDEST_RATIO = 2;

export function PhotoBubble({
  photo,
  ...item
}: MessageProps & { photo: ContentOf<'photo'> }): ReactNode {
  const palette = usePalette();
  const shown = usePhoto(photo.mediaRef);
  const aspectRatio = Math.min(WIDEST_RATIO, Math.max(TALLEST_RATIO, photo.width / photo.height));

  function open(): void {
    if (shown.status === 'ready')
      item.onOpen({ kind: 'photo', messageId: item.id, uri: shown.uri });
    else shown.retry();
  }

  return (
    <Bubble {...item} tap={{ hint: 'Opens the photo', onPress: open }} style={styles.bubble}>
      <View style={[styles.frame, { aspectRatio, backgroundColor: palette.panelPressed }]}>
        {shown.status === 'loading' && <ActivityIndicator color={palette.secondary} />}
        {shown.status === 'ready' && (
          <Image source={{ uri: shown.uri }} style={StyleSheet.absoluteFill} />
        )}
        {shown.status === 'failed' && (
          <>
            <Icon glyph={ImageOff} tone="secondary" />
            <Text variant="detail" tone="secondary" isCentred>
              {"This photo didn't load.\nTap to try again."}
            </Text>
          </>
        )}
      </View>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: 240,
    rowGap: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
