import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../circles/circle';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { takesPart, type Move, type Request } from '../../requests/request';
import { SPACE } from '../../theme/tokens';

const MOVE_LABELS: Record<Move, string> = {
  checkIn: 'Check in',
  acceptPickup: "I'll go",
  setOff: 'On my way',
  arrive: 'Arrived',
};

/** This member's next move and, if they take part, Cancel. */
export function RequestButtons({ request, move }: { request: Request; move?: Move }): ReactNode {
  const { requests } = useApp();
  const circle = useCircle();
  const [isCancelling, setCancelling] = useState(false);
  const act = useAction((chosen: Move) => requests[chosen](circle.id, request.id));
  const isDriver = request.driverId === circle.myId;

  return (
    <>
      <ErrorText message={act.error} />
      <View style={styles.buttons}>
        {takesPart(request, circle.myId) && (
          <Button
            label="Cancel"
            variant="outline"
            style={styles.button}
            onPress={() => setCancelling(true)}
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
      {isCancelling && (
        <ConfirmSheet
          title={isDriver ? "Can't go after all?" : 'Cancel this request?'}
          consequence={
            isDriver
              ? `${nameOf(circle, request.fromId)} will be told, and the others will be asked again.`
              : `Everyone in ${circle.name} will see that you canceled it.`
          }
          cancelLabel="Keep it"
          confirmLabel={isDriver ? "I can't go" : 'Cancel request'}
          isDestructive
          onConfirm={() => requests.cancel(circle.id, request.id)}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
