import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { ErrorText } from '../../components/ErrorText';
import { Halo } from '../../components/Halo';
import { Icon } from '../../components/Icon';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { TransferCode } from './TransferCode';

export function TransferScreen({ onBack }: { onBack(): void }): ReactNode {
  const { handover } = useApp();
  const state = useStore(handover.store);
  const showCode = useAction(handover.showCode);
  useEffect(() => handover.withdraw, [handover]);

  const picture = (
    <Halo>
      <Icon glyph={ArrowRightLeft} size="huge" />
    </Halo>
  );

  if (state.step === 'showing')
    return <TransferCode {...state} onBack={onBack} onRenew={showCode.run} />;

  if (state.step === 'asking') {
    return (
      <CeremonyScreen
        title="Move to the new phone?"
        lead="A phone has entered your code. Go on only if it is yours: it will become you in all your circles, and Homeport will be erased here."
        footer={
          <>
            <Button label="Cancel" variant="outline" onPress={handover.withdraw} />
            <Button label="Move now" onPress={() => state.answer(true)} />
          </>
        }
      >
        {picture}
      </CeremonyScreen>
    );
  }

  return (
    <CeremonyScreen
      title="Transfer to new phone"
      lead="Your circles move straight from this phone to the new one, with nothing stored on a server. Put both on the same Wi-Fi first."
      onBack={onBack}
      footer={
        <>
          <ErrorText message={state.step === 'failed' ? state.message : showCode.error} />
          <Button label="Show code" isBusy={showCode.isBusy} onPress={showCode.run} />
        </>
      }
    >
      {picture}
    </CeremonyScreen>
  );
}
