import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hospital from 'lucide-react-native/icons/hospital';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { memberOf, nameOf } from '../../circles/circle';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { ReachButtons } from '../../components/ReachButtons';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAlerts } from '../../hooks/use-alerts';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { isOpen, lastKnownLocation, type Alert } from '../../safety/alert';
import { alertHeadline, alertStory } from '../../safety/alert-words';
import { respondersTo } from '../../safety/responders';
import { DISCLAIMER } from '../../words/disclaimer';
import { AlertHeader } from './AlertHeader';
import { AlertLocationRow } from './AlertLocationRow';
import { AlertMap } from './AlertMap';
import { CloseAlertRow } from './CloseAlertRow';
import { ComingButton } from './ComingButton';
import { EmergencyCallRows } from './EmergencyCallRows';
import { MyAlertScreen } from './MyAlertScreen';
import { ResponderLines } from './ResponderLines';

interface AlertScreenProps {
  alertId: string;
  onBack(): void;
  onHelpNear(memberId: string): void;
}

export function AlertScreen(props: AlertScreenProps): ReactNode {
  const { alertId, onBack } = props;
  const circle = useCircle();
  const now = useNow();
  const alert = useAlerts().find(({ id, circleId }) => id === alertId && circleId === circle.id);

  if (alert?.isMine) return <MyAlertScreen alertId={alertId} onClose={onBack} />;
  if (alert && isOpen(alert)) return <OpenAlert {...props} alert={alert} />;
  return (
    <Screen title="Alert" status={circle.name} onBack={onBack}>
      <EmptyState
        glyph={alert && alert.end?.outcome !== 'closed' ? ShieldCheck : CircleX}
        title={alert ? alertHeadline(alert, circle) : 'No such alert'}
        body={alert ? alertStory(alert, now) : 'It may have ended a while ago.'}
      >
        <Button label="Done" onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}

function OpenAlert({ alert, onBack, onHelpNear }: AlertScreenProps & { alert: Alert }): ReactNode {
  const { safety, link } = useApp();
  const circle = useCircle();
  const member = memberOf(circle, alert.memberId);
  const name = nameOf(circle, alert.memberId);
  const pin = usePosition(alert.memberId);
  const location = lastKnownLocation(alert, pin);
  const isOffline = useStore(link.store).status === 'offline';
  useEffect(() => safety.alerts.reply(alert, 'seen'), [safety, alert]);

  return (
    <Screen
      title={name}
      status={circle.name}
      onBack={onBack}
      footer={
        <>
          <ReachButtons phone={member?.phone} at={location} />
          <ComingButton alert={alert} />
        </>
      }
    >
      <AlertHeader alert={alert} />
      {isOffline && <Banner glyph={CloudOff} message="You're offline, so this isn't updating." />}
      {location && <AlertMap alert={alert} member={member} location={location} />}
      <AlertLocationRow location={location} battery={pin?.battery ?? null} />
      <EmergencyCallRows />
      {pin && (
        <Row
          glyph={Hospital}
          title="Help near them"
          detail="Hospital, pharmacy, gas and police"
          onPress={() => onHelpNear(alert.memberId)}
        />
      )}
      <CloseAlertRow alert={alert} name={name} />
      <SectionLabel>Who is responding</SectionLabel>
      <Inset>
        <ResponderLines responders={respondersTo([alert], [circle])} />
        <Text variant="detail" tone="secondary">
          {DISCLAIMER}
        </Text>
      </Inset>
    </Screen>
  );
}
