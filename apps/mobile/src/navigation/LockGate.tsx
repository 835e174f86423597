import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Cover } from '../components/Cover';
import { useApp } from '../hooks/use-app';
import { LockScreen } from '../screens/lock/LockScreen';
import { VeilScreen } from '../screens/lock/VeilScreen';
import { SosScreen } from '../screens/safety/SosScreen';

export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, isVeiled } = useStore(useApp().lock.store);
  return <Cover with={isLocked ? <Locked /> : isVeiled && <VeilScreen />}>{children}</Cover>;
}

/** SOS is the one thing that a locked app offers. Any other destination waits for the unlock. */
function Locked(): ReactNode {
  const { notices, safety } = useApp();
  const isLinkedToSos = useStore(notices.pending).destination?.screen === 'Sos';
  const [isSosOpen, setSosOpen] = useState(() => Boolean(safety.sos.store.getState().countdown));

  useEffect(() => {
    if (!isLinkedToSos) return;
    setSosOpen(true);
    notices.pending.setState({ destination: undefined });
  }, [isLinkedToSos, notices]);

  if (isSosOpen || isLinkedToSos) return <SosScreen onClose={() => setSosOpen(false)} />;
  return <LockScreen onSos={() => setSosOpen(true)} />;
}
