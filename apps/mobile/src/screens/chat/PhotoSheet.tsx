import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { photoUri, pickPhoto } from '../../chat/photo';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Inset } from '../../components/Inset';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import type { PhotoSource, PickedPhoto } from '../../ports/photo-picker';
import { RADIUS } from '../../theme/tokens';

const REFUSED = "Homeport isn't allowed to use that. You can change this in your phone's settings.";

export function PhotoSheet({ onClose }: { onClose(): void }): ReactNode {
  const { chat, ports } = useApp();
  const circleId = useCircle().id;
  const [photo, setPhoto] = useState<PickedPhoto & { uri: string }>();
  const [isRefused, setRefused] = useState(false);

  const pick = useAction(async (source: PhotoSource) => {
    const picked = await pickPhoto(ports.photoPicker, source);
    setRefused(picked === 'refused');
    if (typeof picked !== 'string') setPhoto({ ...picked, uri: photoUri(picked.bytes) });
  });
  const send = useAction((chosen: PickedPhoto) => {
    chat.sendPhoto(circleId, chosen);
    onClose();
  });
  const openSettings = useAction(() => ports.permissions.openSettings('app'));

  return (
    <Sheet
      title="Send a photo"
      lead="Its location data is removed first."
      onClose={onClose}
      footer={
        <>
          <ErrorText message={isRefused ? REFUSED : (send.error ?? pick.error)} />
          {isRefused && <Button label="Open settings" onPress={openSettings.run} />}
          {photo && <Button label="Send photo" onPress={() => send.run(photo)} />}
        </>
      }
    >
      {photo ? (
        <Inset>
          <Image
            accessible
            aria-label="The photo you chose"
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[styles.preview, { aspectRatio: Math.max(1, photo.width / photo.height) }]}
          />
        </Inset>
      ) : (
        <>
          <Row glyph={Camera} title="Take a photo" onPress={() => pick.run('camera')} />
          <Row glyph={Images} title="Choose a photo" onPress={() => pick.run('library')} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { width: '100%', borderRadius: RADIUS.control } });
