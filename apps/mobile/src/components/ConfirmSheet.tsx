import type { ReactNode } from 'react';
import { useAction } from '../hooks/use-action';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  /** What will happen, and what the others will see. */
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes once this has succeeded, and shows why if it has not. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const {
    title,
    consequence,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onClose,
  } = props;
  const confirm = useAction(async () => {
    await props.onConfirm();
    onClose();
  });

  return (
    <Sheet
      title={title}
      lead={consequence}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={confirm.error} />
          <Button label={cancelLabel} variant="outline" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isBusy={confirm.isBusy}
            onPress={confirm.run}
          />
        </>
      }
    />
  );
}
