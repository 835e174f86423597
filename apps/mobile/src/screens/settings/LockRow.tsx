import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorText } from '../../components/ErrorText';
import { Inset } from '../../components/Inset';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';

export function LockRow(): ReactNode {
  const { lock } = useApp();
  const { isOn } = useStore(lock.setting);
  const change = useAction(lock.setOn);
  return (
    <>
      <SwitchRow
        glyph={LockKeyhole}
        title="Biometric lock"
        detail="Locks after 1 minute away"
        isOn={isOn}
        onChange={change.run}
      />
      {change.error !== undefined && (
        <Inset>
          <ErrorText message={change.error} />
        </Inset>
      )}
    </>
  );
}
