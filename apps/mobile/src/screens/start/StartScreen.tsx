import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Halo } from '../../components/Halo';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { VeilScreen } from '../lock/VeilScreen';

interface StartScreenProps {
  hasFailed: boolean;
  onRetry(): void;
}

/** What shows until the app has opened its keys and storage. */
export function StartScreen({ hasFailed, onRetry }: StartScreenProps): ReactNode {
  if (!hasFailed) return <VeilScreen />;
  return (
    <CeremonyScreen
      title="Homeport couldn't start"
      lead="Until it does, your circle can't see you and you won't get their alerts. If this keeps happening, restart your phone."
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <Text variant="strong">In an emergency, call your local emergency number.</Text>
      <Halo>
        <Mark size={76} />
      </Halo>
    </CeremonyScreen>
  );
}
