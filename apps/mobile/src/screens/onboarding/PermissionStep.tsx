import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { ErrorText } from '../../components/ErrorText';
import { Halo } from '../../components/Halo';
import { Icon, type Glyph } from '../../components/Icon';
import { useAction } from '../../hooks/use-action';

interface PermissionStepProps {
  glyph: Glyph;
  title: string;
  reason: string;
  askLabel: string;
  onAsk(): Promise<void>;
  onSkip(): void;
}

/** Says why, before the system asks. */
export function PermissionStep(props: PermissionStepProps): ReactNode {
  const { glyph, title, reason, askLabel, onAsk, onSkip } = props;
  const ask = useAction(onAsk);
  return (
    <CeremonyScreen
      title={title}
      lead={reason}
      footer={
        <>
          <ErrorText message={ask.error} />
          <Button label="Not now" variant="outline" onPress={onSkip} />
          <Button label={askLabel} isBusy={ask.isBusy} onPress={ask.run} />
        </>
      }
    >
      <Halo>
        <Icon glyph={glyph} size="huge" />
      </Halo>
    </CeremonyScreen>
  );
}
