import CircleCheck from 'lucide-react-native/icons/circle-check';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Cover } from '../../components/Cover';
import { ErrorText } from '../../components/ErrorText';
import { Halo } from '../../components/Halo';
import { Icon } from '../../components/Icon';
import { Loading } from '../../components/Loading';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useBackButton } from '../../hooks/use-back-button';

/** Covers the app from the moment that it starts moving to another phone. */
export function HandoverGate({ children }: { children: ReactNode }): ReactNode {
  const { handover, standby } = useApp();
  const { step } = useStore(handover.store);
  const isUnconfirmed = useStore(standby).isOn;

  function cover(): ReactNode {
    if (step === 'sending') return <Sending />;
    if (step === 'moved') return <Moved />;
    return isUnconfirmed && <Unconfirmed />;
  }
  return <Cover with={cover()}>{children}</Cover>;
}

function Sending(): ReactNode {
  useBackButton();
  return (
    <CeremonyScreen title="Moving your circles" lead="Keep both phones awake and on this Wi-Fi.">
      <Loading label="Sending…" />
    </CeremonyScreen>
  );
}

function Moved(): ReactNode {
  const { store } = useApp().handover;
  return (
    <CeremonyScreen
      title="All moved"
      lead="Your circles are on your new phone, and Homeport has erased its data from this one."
      footer={<Button label="Done" onPress={() => store.setState({ step: 'idle' })} />}
    >
      <Halo>
        <Icon glyph={CircleCheck} size="huge" />
      </Halo>
    </CeremonyScreen>
  );
}

function Unconfirmed(): ReactNode {
  const settle = useAction(useApp().handover.settle);
  return (
    <CeremonyScreen
      title="Did your new phone finish?"
      lead="The connection was lost at the last step. Erase this phone only if the new one shows your circles. Until you choose, this one sends and gets nothing."
      footer={
        <>
          <ErrorText message={settle.error} />
          <Button label="Yes, erase this phone" variant="danger" onPress={() => settle.run(true)} />
          <Button label="No, keep using this phone" onPress={() => settle.run(false)} />
        </>
      }
    >
      <Halo>
        <Icon glyph={Unplug} size="huge" />
      </Halo>
    </CeremonyScreen>
  );
}
