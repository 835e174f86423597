import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { deliveryOf, type Alert } from '../../safety/alert';
import { DELIVERY_WORDS } from '../../safety/alert-words';

/** "I'm coming", and then whether that answer has left the phone. */
export function ComingButton({ alert }: { alert: Alert }): ReactNode {
  const { outbox, safety } = useApp();
  const delivery = useStore(outbox.store, ({ items }) => deliveryOf([alert], items));

  if (alert.replies[useCircle().myId] !== 'coming') {
    return <Button label="I'm coming" onPress={() => safety.alerts.reply(alert, 'coming')} />;
  }
  if (delivery === 'failed') {
    return <Button label="Not sent. Try again" onPress={() => safety.alerts.retry(alert.id)} />;
  }
  return (
    <Text variant="detailStrong" tone={delivery === 'sent' ? 'action' : 'caution'} isCentred>
      {delivery === 'sent' ? "You said you're coming." : DELIVERY_WORDS[delivery]}
    </Text>
  );
}
