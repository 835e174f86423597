import { SECOND_MS } from '@homeport/shared';
import { useEffect, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, type ButtonVariant } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/use-action';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useDelivery } from './use-requests';

const CONFIRM_FOR_MS = 5 * SECOND_MS;
const OUTCOMES = { sending: 'Sending…', offline: 'Not sent yet', sent: 'Checked in' };

interface CheckInButtonProps {
  variant?: ButtonVariant;
  style?: StyleProp<ViewStyle>;
}

/** Checks in with one tap. Its label then says whether the circle has been told. */
export function CheckInButton({ variant, style }: CheckInButtonProps): ReactNode {
  const { requests, clock } = useApp();
  const circleId = useCircle().id;
  const [checkInId, setCheckInId] = useState<string>();
  const [isErrorRead, setErrorRead] = useState(false);
  const delivery = useDelivery(checkInId);
  const checkIn = useAction(async () => {
    setErrorRead(false);
    setCheckInId(await requests.checkIn(circleId));
  });

  const outcome = checkInId && OUTCOMES[delivery];
  useAnnouncement(outcome);
  useEffect(() => {
    if (!checkInId || delivery !== 'sent') return undefined;
    return clock.after(CONFIRM_FOR_MS, () => setCheckInId(undefined));
  }, [checkInId, delivery, clock]);

  return (
    <>
      <Button
        label={outcome ?? 'Check in'}
        variant={outcome ? 'outline' : variant}
        isBusy={checkIn.isBusy}
        style={style}
        onPress={checkIn.run}
      />
      {checkIn.error !== undefined && !isErrorRead && (
        <Sheet
          title="You haven't checked in"
          lead={checkIn.error}
          onClose={() => setErrorRead(true)}
          footer={<Button label="OK" onPress={() => setErrorRead(true)} />}
        />
      )}
    </>
  );
}
