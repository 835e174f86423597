import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Halo } from '../../components/Halo';
import { Icon } from '../../components/Icon';

interface StartStepProps {
  onBack(): void;
  onCreate(): void;
  onJoin(): void;
  onRestore(): void;
}

export function StartStep({ onBack, onCreate, onJoin, onRestore }: StartStepProps): ReactNode {
  return (
    <CeremonyScreen
      title="Find your circle"
      lead="A circle is a private group of people who see each other on the map. Start one, or join with a code from someone who has."
      onBack={onBack}
      footer={
        <>
          <Button label="Restore from old phone" variant="quiet" onPress={onRestore} />
          <Button label="Join with invite" variant="outline" onPress={onJoin} />
          <Button label="Create circle" onPress={onCreate} />
        </>
      }
    >
      <Halo>
        <Icon glyph={Users} size="huge" />
      </Halo>
    </CeremonyScreen>
  );
}
