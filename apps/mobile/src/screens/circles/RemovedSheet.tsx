import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/use-app';

export function RemovedSheet(): ReactNode {
  const { store } = useApp().circles;
  const removedFrom = useStore(store, (state) => state.removedFrom);
  const dismiss = (): void => store.setState({ removedFrom: undefined });
  if (removedFrom === undefined) return null;

  return (
    <Sheet
      title={`You are no longer in ${removedFrom}`}
      lead="Its members can't see where you are, and its places and messages are gone from this phone. To go back, ask for a new invite."
      onClose={dismiss}
      footer={<Button label="Got it" onPress={dismiss} />}
    />
  );
}
