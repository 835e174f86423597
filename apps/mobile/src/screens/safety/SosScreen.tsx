import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Centrepiece } from '../../components/Centrepiece';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Text } from '../../components/Text';
import { useAlerts } from '../../hooks/use-alerts';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import { isMyEmergency } from '../../safety/alert';
import { SOS_COUNTDOWN_MS } from '../../safety/sos';
import { DISCLAIMER } from '../../words/disclaimer';
import { CountdownRing } from './CountdownRing';
import { EmergencyCallButtons } from './EmergencyCallButtons';
import { MyAlertScreen } from './MyAlertScreen';
import { SosButton } from './SosButton';

const SIDE = 200;

/** The hold, the countdown, then the alert. It needs no navigator, and may show over the lock. */
export function SosScreen({ onClose }: { onClose(): void }): ReactNode {
  const { countdown } = useStore(useApp().safety.sos.store);
  const openId = useAlerts().find(isMyEmergency)?.id;
  // An alert stays on show after it ends, to say whether the circle has heard so.
  const [shownId, setShownId] = useState(openId);
  if (openId && openId !== shownId) setShownId(openId);

  if (countdown) return <CountdownStep dueTs={countdown.dueTs} />;
  if (shownId) return <MyAlertScreen alertId={shownId} onClose={onClose} />;
  return <HoldStep onBack={onClose} />;
}

function HoldStep({ onBack }: { onBack(): void }): ReactNode {
  return (
    <CeremonyScreen
      title="Need help?"
      lead="An SOS alerts everyone in your circles, and shows them where you are."
      onBack={onBack}
      footer={<EmergencyCallButtons variant="outline" />}
    >
      <Centrepiece>
        <SosButton side={SIDE} onHeld={useApp().safety.sos.startCountdown} />
      </Centrepiece>
      <Text variant="detail" tone="secondary">
        {DISCLAIMER}
      </Text>
    </CeremonyScreen>
  );
}

function CountdownStep({ dueTs }: { dueTs: number }): ReactNode {
  const { sos } = useApp().safety;
  useAnnouncement('Sending SOS in 5 seconds. Cancel is at the bottom of the screen.');
  return (
    <CeremonyScreen
      isEmergency
      title="Sending SOS"
      lead="Your circles get your location when the countdown ends."
      footer={
        <>
          <Button label="Send now" variant="outline" onPress={sos.sendNow} />
          <Button label="Cancel" onPress={sos.cancel} />
        </>
      }
    >
      <Centrepiece>
        <CountdownRing dueTs={dueTs} totalMs={SOS_COUNTDOWN_MS} side={SIDE} haptic="tick" />
      </Centrepiece>
    </CeremonyScreen>
  );
}
