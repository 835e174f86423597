import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Halo } from '../../components/Halo';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';

interface WelcomeStepProps {
  onNext(): void;
  onRestore(): void;
}

export function WelcomeStep({ onNext, onRestore }: WelcomeStepProps): ReactNode {
  return (
    <CeremonyScreen
      title="Welcome to Homeport"
      lead="See where your family is, and reach them when it matters. No one outside your circle can see where you are, not even us."
      footer={
        <>
          <Button label="Restore from old phone" variant="quiet" onPress={onRestore} />
          <Button label="Get started" onPress={onNext} />
        </>
      }
    >
      <Halo>
        <Mark size={76} />
      </Halo>
      <Text variant="capitals" tone="secondary" isCentred>
        No account · No ads · No tracking
      </Text>
    </CeremonyScreen>
  );
}
