import { distanceM } from '@homeport/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../circles/circle';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { usePosition } from '../../hooks/use-position';
import { targetOf } from '../../requests/etas';
import { takesPart, travellerOf, type Move, type Request } from '../../requests/request';
import { SPACE } from '../../theme/tokens';
import { formatDistance } from '../../words/format';

/** Further out than this, Arrived is more likely a second tap on the button that it replaced. */
const DOUBT_ARRIVAL_BEYOND_M = 150;

const MOVE_LABELS: Record<Move, string> = {
  checkIn: 'Check in',
  acceptPickup: "I'll go",
  setOff: 'On my way',
  arrive: 'Arrived',
};

function useMetresLeft(request: Request): number {
  const at = usePosition(travellerOf(request) ?? request.fromId);
  const target = targetOf(request, usePosition(request.fromId));
  return at && target ? distanceM(at, target) : 0;
}

/** This member's next move and, if they take part, Cancel. */
export function RequestButtons({ request, move }: { request: Request; move?: Move }): ReactNode {
  const { requests } = useApp();
  const circle = useCircle();
  const metresLeft = useMetresLeft(request);
  const [confirming, setConfirming] = useState<'cancel' | 'arrive'>();
  const close = (): void => setConfirming(undefined);
  const act = useAction((chosen: Move) =>
    chosen === 'arrive' && metresLeft > DOUBT_ARRIVAL_BEYOND_M
      ? setConfirming('arrive')
      : requests[chosen](circle.id, request.id),
  );

  return (
    <>
      <ErrorText message={act.error} />
      <View style={styles.buttons}>
        {takesPart(request, circle.myId) && (
          <Button
            label="Cancel"
            variant="outline"
            style={styles.button}
            onPress={() => setConfirming('cancel')}
          />
        )}
        {move && (
          <Button
            label={MOVE_LABELS[move]}
            isBusy={act.isBusy}
            style={styles.button}
            onPress={() => act.run(move)}
          />
        )}
      </View>
      {confirming === 'cancel' && <CancelSheet request={request} onClose={close} />}
      {confirming === 'arrive' && (
        <ConfirmSheet
          title="There already?"
          consequence={`The map shows ${formatDistance(metresLeft)} still to go. Your circle will be told of the arrival, and live updates will end.`}
          cancelLabel="Not yet"
          confirmLabel="Yes, arrived"
          onConfirm={() => requests.arrive(circle.id, request.id)}
          onClose={close}
        />
      )}
    </>
  );
}

function CancelSheet({ request, onClose }: { request: Request; onClose(): void }): ReactNode {
  const { requests } = useApp();
  const circle = useCircle();
  const isDriver = request.driverId === circle.myId;
  return (
    <ConfirmSheet
      title={isDriver ? "Can't go after all?" : 'Cancel this request?'}
      consequence={
        isDriver
          ? `${nameOf(circle, request.fromId)} will be told, and the others will be asked again.`
          : `Everyone in ${circle.name} will see that you canceled it.`
      }
      cancelLabel={isDriver ? "I'm still going" : 'Keep it'}
      confirmLabel={isDriver ? "I can't go" : 'Cancel request'}
      isDestructive
      onConfirm={() => requests.cancel(circle.id, request.id)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
