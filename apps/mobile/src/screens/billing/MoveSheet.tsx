import { DAYS_BETWEEN_MOVES } from '@homeport/shared';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

export function MoveSheet({ onClose }: { onClose(): void }): ReactNode {
  const { subscriptions } = useApp();
  const { id, name } = useCircle();
  return (
    <ConfirmSheet
      title="Move your subscription?"
      consequence={`It already covers another circle. If you move it to ${name}, that circle loses it now. You pay nothing more, and you can move it once in ${DAYS_BETWEEN_MOVES} days.`}
      confirmLabel="Move it here"
      onConfirm={() => subscriptions.move(id)}
      onClose={onClose}
    />
  );
}
