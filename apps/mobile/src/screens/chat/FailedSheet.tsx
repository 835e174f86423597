import type { ReactNode } from 'react';
import type { MessageItem } from '../../chat/feed';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

export function FailedSheet({ item, onClose }: { item: MessageItem; onClose(): void }): ReactNode {
  const { chat } = useApp();
  const circleId = useCircle().id;

  function decide(decision: 'retry' | 'discard'): void {
    onClose();
    chat[decision](circleId, item.id);
  }

  return (
    <Sheet
      title="This message was not sent"
      lead={item.reason}
      onClose={onClose}
      footer={
        <>
          <Button label="Delete" variant="danger" onPress={() => decide('discard')} />
          <Button label="Try again" onPress={() => decide('retry')} />
        </>
      }
    />
  );
}
