import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { isMyPhoneLost } from '../../circles/circle';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { useIsCovered } from '../../components/Cover';
import { ErrorText } from '../../components/ErrorText';
import { Halo } from '../../components/Halo';
import { Mark } from '../../components/Mark';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { needsPasscode } from '../../lock/lock';

export function LockScreen({ onSos }: { onSos(): void }): ReactNode {
  const { lock, circles } = useApp();
  const { failures, isVeiled } = useStore(lock.store);
  const isLost = useStore(circles.store, (state) => state.circles.some(isMyPhoneLost));
  const unlock = useAction(lock.unlock);

  // The first prompt comes by itself. After a failure the person chooses what to do next.
  const isInFront = !useIsCovered() && !isVeiled;
  const promptOnce = useEffectEvent(() => failures === 0 && void unlock.run());
  useEffect(() => {
    if (isInFront) promptOnce();
  }, [isInFront]);

  return (
    <CeremonyScreen
      title="Homeport is locked"
      lead={
        isLost
          ? 'This phone is marked lost, and is sharing its location with its circle.'
          : 'Sharing and alerts keep working while it is locked.'
      }
      footer={
        <>
          <ErrorText message={unlock.error} />
          <Button label="SOS" variant="alarm" onPress={onSos} />
          <Button
            label={needsPasscode(failures) ? 'Use passcode' : 'Unlock'}
            isBusy={unlock.isBusy}
            onPress={unlock.run}
          />
        </>
      }
    >
      <Halo>
        <Mark size={76} />
      </Halo>
    </CeremonyScreen>
  );
}
