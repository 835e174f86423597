import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Text } from '../../components/Text';
import { useAlerts } from '../../hooks/use-alerts';
import { useApp } from '../../hooks/use-app';
import { useNow } from '../../hooks/use-now';
import { canLocate } from '../../location/access';
import { deliveryOf, isOpen, type Alert, type Delivery } from '../../safety/alert';
import { alertHeadline, alertStory, myAlertHeadline } from '../../safety/alert-words';
import { respondersTo, tallyOf } from '../../safety/responders';
import { DISCLAIMER } from '../../words/disclaimer';
import { DeliveryStatus } from './DeliveryStatus';
import { EmergencyCallButtons } from './EmergencyCallButtons';
import { MarkSafeSheet } from './MarkSafeSheet';
import { ResponderLines } from './ResponderLines';
import { WhereYouAre } from './WhereYouAre';

interface StepProps {
  alert: Alert;
  /** The alert in each circle that it went to. */
  copies: Alert[];
  delivery: Delivery;
  isLocked: boolean;
  onClose(): void;
}

interface MyAlertScreenProps {
  alertId: string;
  /** It may be showing over the phone's own lock screen. */
  isPublic?: boolean;
  onClose(): void;
}

/** An alert as its sender sees it. Over a lock it names no person or place. */
export function MyAlertScreen(props: MyAlertScreenProps): ReactNode {
  const { outbox, lock } = useApp();
  const copies = useAlerts().filter(({ id, isMine }) => id === props.alertId && isMine);
  const delivery = useStore(outbox.store, ({ items }) => deliveryOf(copies, items));
  const isLocked = useStore(
    lock.store,
    (state) => props.isPublic || state.isLocked || state.isVeiled,
  );

  const alert = copies.find(isOpen) ?? copies[0];
  if (!alert) return <CeremonyScreen title="This alert has ended" onBack={props.onClose} />;
  const step = { alert, copies, delivery, isLocked, onClose: props.onClose };
  return isOpen(alert) ? <OpenStep {...step} /> : <EndedStep {...step} />;
}

function OpenStep({ alert, copies, delivery, isLocked, onClose }: StepProps): ReactNode {
  const { circles, access } = useApp();
  const [isEnding, setEnding] = useState(false);
  const responders = respondersTo(copies, useStore(circles.store).circles);
  const hasLeft = copies.some(({ sentTs }) => sentTs !== undefined);
  const detail = hasLeft ? tallyOf(responders) : 'Call or text someone if you can.';
  const lead = canLocate(useStore(access.store).grants)
    ? "You share your live location until you say you're safe."
    : "Homeport can't use your location, so tell your circle where you are.";

  return (
    <>
      <CeremonyScreen
        isEmergency
        title={myAlertHeadline(alert)}
        lead={lead}
        onBack={onClose}
        footer={
          <>
            <Button label="I'm safe" variant="outline" onPress={() => setEnding(true)} />
            <EmergencyCallButtons variant="filled" />
          </>
        }
      >
        <DeliveryStatus delivery={delivery} detail={detail}>
          {delivery === 'failed' && <RetryButton alertId={alert.id} />}
          {!isLocked && <ResponderLines responders={responders.filter(({ reply }) => reply)} />}
        </DeliveryStatus>
        {!isLocked && <WhereYouAre alert={alert} />}
        <Text variant="detail" tone="secondary">
          {DISCLAIMER}
        </Text>
      </CeremonyScreen>
      {isEnding && <MarkSafeSheet onClose={() => setEnding(false)} />}
    </>
  );
}

function EndedStep({ alert, delivery, isLocked, onClose }: StepProps): ReactNode {
  const circle = useApp().circles.find(alert.circleId);
  return (
    <CeremonyScreen
      title={circle && !isLocked ? alertHeadline(alert, circle) : 'Your alert has ended'}
      lead={alertStory(alert, useNow())}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {alert.end?.outcome !== 'closed' && (
        <DeliveryStatus
          delivery={delivery}
          detail={
            delivery === 'sent'
              ? 'The alert has ended for your circle too.'
              : 'Your circle may still see the alert.'
          }
        >
          {delivery === 'failed' && <RetryButton alertId={alert.id} />}
        </DeliveryStatus>
      )}
    </CeremonyScreen>
  );
}

function RetryButton({ alertId }: { alertId: string }): ReactNode {
  const { alerts } = useApp().safety;
  return <Button label="Try again" variant="outline" onPress={() => alerts.retry(alertId)} />;
}
