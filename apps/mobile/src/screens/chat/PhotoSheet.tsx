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

const REFUSALS: Record<PhotoSource, string> = {
  camera: "Allow the camera for Homeport in your phone's settings.",
  library: "Allow photos for Homeport in your phone's settings.",
};

export function PhotoSheet({ onClose }: { onClose(): void }): ReactNode {
  const { chat, ports } = useApp();
  const circleId = useCircle().id;
  const [photo, setPhoto] = useState<PickedPhoto & { uri: string }>();
  const [refusal, setRefusal] = useState<string>();

  const pick = useAction(async (source: PhotoSource) => {
    setRefusal(undefined);
    const picked = await pickPhoto(ports.photoPicker, source);
    if (picked === 'refused') setRefusal(REFUSALS[source]);
    else if (picked !== 'cancelled') setPhoto({ ...picked, uri: photoUri(picked.bytes) });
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
      isUnderPicker={pick.isBusy}
      footer={
        <>
          <ErrorText message={refusal ?? send.error ?? pick.error} />
          {refusal && <Button label="Open settings" onPress={openSettings.run} />}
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
