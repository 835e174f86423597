import { useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';
import { Cover } from '../components/Cover';
import { useApp } from '../hooks/use-app';
import { useBackButton } from '../hooks/use-back-button';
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
  // SOS stays the pending destination while it shows, so that an unlock carries on to it.
  const isHeadedForSos = useStore(notices.pending).destination?.screen === 'Sos';
  const [wasCounting, setCounting] = useState(Boolean(safety.sos.store.getState().countdown));
  const isSosShown = isHeadedForSos || wasCounting;

  function closeSos(): void {
    safety.sos.cancel();
    setCounting(false);
    notices.pending.setState({ destination: undefined });
  }

  useBackButton(isSosShown ? closeSos : BackHandler.exitApp);
  if (isSosShown) return <SosScreen onClose={closeSos} />;
  return <LockScreen onSos={() => notices.goTo({ screen: 'Sos' })} />;
}
