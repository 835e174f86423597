import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useLimits } from '../../hooks/use-circle';
import { PhotoSheet } from './PhotoSheet';

export function PhotoButton({ onSubscribe }: { onSubscribe(): void }): ReactNode {
  const hasPhotos = useLimits().photos;
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  return (
    <>
      <IconButton glyph={Camera} label="Add a photo" onPress={() => setOpen(true)} />
      {isOpen && hasPhotos && <PhotoSheet onClose={close} />}
      {isOpen && !hasPhotos && (
        <ConfirmSheet
          title="Share photos"
          consequence="Photos come with a subscription, and one covers your whole circle. Messages and voice notes are always free."
          cancelLabel="Not now"
          confirmLabel="See the subscription"
          onConfirm={onSubscribe}
          onClose={close}
        />
      )}
    </>
  );
}
