import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { useApp } from '../../hooks/use-app';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { mayClose, type Alert } from '../../safety/alert';

export function CloseAlertRow({ alert, name }: { alert: Alert; name: string }): ReactNode {
  const { alerts } = useApp().safety;
  const [isConfirming, setConfirming] = useState(false);
  if (!mayClose(alert, usePosition(alert.memberId)?.ts, useNow())) return null;

  return (
    <>
      <Row
        glyph={CircleX}
        title="Close this alert"
        detail={`If ${name} has been helped but can't end it`}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Close ${name}'s alert?`}
          consequence={`Do this only if you know that ${name} no longer needs help. The alert ends for everyone, and they see that you closed it.`}
          confirmLabel="Close alert"
          onConfirm={() => alerts.close(alert)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
