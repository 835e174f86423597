import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { UserError } from '../../core/errors';
import { useApp } from '../../hooks/use-app';

/** One stray tap in a panic must not call off the help. */
export function MarkSafeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { lock, safety } = useApp();

  async function markSafe(): Promise<void> {
    // Anyone may call for help from a locked phone, but only its owner may call it off.
    if (lock.store.getState().isLocked && !(await lock.confirmOwner('End your alert'))) {
      throw new UserError('Unlock to end your alert.');
    }
    safety.alerts.markSafe();
  }

  return (
    <ConfirmSheet
      title="Are you safe?"
      consequence="Your alert ends, and your circle is told that you're safe."
      cancelLabel="Keep alert on"
      confirmLabel="Yes, I'm safe"
      onConfirm={markSafe}
      onClose={onClose}
    />
  );
}
