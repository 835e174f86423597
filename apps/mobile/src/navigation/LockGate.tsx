import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Cover } from '../components/Cover';
import { useApp } from '../hooks/use-app';
import { LockScreen } from '../screens/lock/LockScreen';
import { VeilScreen } from '../screens/lock/VeilScreen';

export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, isVeiled } = useStore(useApp().lock.store);
  return <Cover with={isLocked ? <LockScreen /> : isVeiled && <VeilScreen />}>{children}</Cover>;
}
