import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Centrepiece } from '../../components/Centrepiece';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import { CRASH_COUNTDOWN_MS } from '../../safety/crash-prompt';
import { CountdownRing } from './CountdownRing';

const TITLE = 'Are you OK?';
const LEAD =
  "This may have been a crash. If you don't answer, we alert your circle. We don't call emergency services.";

export function CrashPromptScreen({ detectedTs }: { detectedTs: number }): ReactNode {
  const { crashPrompt } = useApp().safety;
  useAnnouncement(`${TITLE} ${LEAD}`);
  return (
    <CeremonyScreen
      isEmergency
      title={TITLE}
      lead={LEAD}
      footer={
        <>
          <Button label="I'm OK" variant="outline" onPress={crashPrompt.answerOk} />
          <Button label="Need help" onPress={crashPrompt.askForHelp} />
        </>
      }
    >
      <Centrepiece>
        <CountdownRing
          dueTs={detectedTs + CRASH_COUNTDOWN_MS}
          totalMs={CRASH_COUNTDOWN_MS}
          side={200}
          haptic="alarm"
        />
      </Centrepiece>
    </CeremonyScreen>
  );
}
