import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/use-app';
import type { OutboxItem } from '../../ws/outbox-item';

function subjectOf(item: OutboxItem): string {
  if (item.kind === 'points') return 'Part of your location history';
  if (item.kind === 'pause') return 'Your sharing change';
  if (item.kind !== 'record') return 'A timed alert';
  if (item.type === 'alert') return 'Your alert';
  return item.type === 'place' ? 'Your change to a place' : 'One of your changes';
}

/** A refused message shows in the chat itself. */
function isSetAside(item: OutboxItem): boolean {
  return item.refusal !== undefined && !(item.kind === 'record' && item.type === 'message');
}

/** Shows what the server refused, so that nothing is dropped in silence. */
export function UnsentBanner(): ReactNode {
  const { outbox } = useApp();
  const item = useStore(outbox.store, ({ items }) => items.find(isSetAside));
  const [reviewed, setReviewed] = useState<OutboxItem>();
  if (!item) return null;

  const title = `${subjectOf(item)} was not sent`;
  return (
    <>
      <Banner
        glyph={CloudOff}
        message={`${title}.`}
        action={{ label: 'Review', onPress: () => setReviewed(item) }}
      />
      {reviewed === item && (
        <Sheet
          title={title}
          lead={item.refusal?.message}
          onClose={() => setReviewed(undefined)}
          footer={
            <>
              <Button label="Discard" variant="danger" onPress={() => outbox.discard(item)} />
              <Button label="Try again" onPress={() => outbox.retry(item)} />
            </>
          }
        />
      )}
    </>
  );
}
