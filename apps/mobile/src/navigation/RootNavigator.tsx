import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { selectedCircle } from '../circles/circle-list';
import { useApp } from '../hooks/use-app';
import { CircleContext } from '../hooks/use-circle';
import { RemovedGate } from '../screens/circles/RemovedGate';
import { HandoverGate } from '../screens/transfer/HandoverGate';
import { CircleNavigator } from './CircleNavigator';
import { CrashGate } from './CrashGate';
import { LockGate } from './LockGate';
import { OnboardingNavigator } from './OnboardingNavigator';

/** Stored state picks the stack. */
export function RootNavigator(): ReactNode {
  const { circles, access } = useApp();
  const circle = useStore(circles.store, selectedCircle);
  const isSetUp = useStore(access.setup, (setup) => setup.isDone);

  return (
    <CircleContext value={circle}>
      <CrashGate>
        <LockGate>
          <HandoverGate>
            <RemovedGate>
              {circle && isSetUp ? (
                <CircleNavigator />
              ) : (
                <OnboardingNavigator hasCircle={Boolean(circle)} />
              )}
            </RemovedGate>
          </HandoverGate>
        </LockGate>
      </CrashGate>
    </CircleContext>
  );
}
