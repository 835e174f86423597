import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Cover } from '../../components/Cover';
import { Halo } from '../../components/Halo';
import { Icon } from '../../components/Icon';
import { useApp } from '../../hooks/use-app';
import { useBackButton } from '../../hooks/use-back-button';

/** A cover and not a sheet, because the news can come while another sheet is open. */
export function RemovedGate({ children }: { children: ReactNode }): ReactNode {
  const circleName = useStore(useApp().circles.store, (state) => state.removedFrom);
  return <Cover with={circleName && <Removed circleName={circleName} />}>{children}</Cover>;
}

function Removed({ circleName }: { circleName: string }): ReactNode {
  const { store } = useApp().circles;
  const dismiss = (): void => store.setState({ removedFrom: undefined });
  useBackButton(dismiss);

  return (
    <CeremonyScreen
      title={`You are no longer in ${circleName}`}
      lead="Its members can't see where you are, and its places and messages are gone from this phone. To go back, ask for a new invite."
      footer={<Button label="Got it" onPress={dismiss} />}
    >
      <Halo>
        <Icon glyph={UserX} size="huge" />
      </Halo>
    </CeremonyScreen>
  );
}
