import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a form is left unsaved. `hasChanges` is asked again on leaving, as after a save. */
export function DiscardGuard({ hasChanges }: { hasChanges(): boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(hasChanges(), ({ data: { action } }) =>
    hasChanges() ? setLeaving(action) : navigation.dispatch(action),
  );

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      consequence="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
