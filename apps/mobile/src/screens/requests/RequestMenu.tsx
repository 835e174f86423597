import { useState, type ReactNode } from 'react';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { SmallButton } from '../../components/SmallButton';
import { KIND_NAMES } from '../../requests/request-words';
import { KIND_GLYPHS } from './kind-glyphs';
import { useAsk } from './use-ask';

interface RequestMenuProps {
  onHeadTo(kind: 'onmyway' | 'walk'): void;
  onRequest(requestId: string): void;
}

/** A menu of the requests that have no button in the map's action row. */
export function RequestMenu({ onHeadTo, onRequest }: RequestMenuProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const ask = useAsk((requestId) => {
    setOpen(false);
    onRequest(requestId);
  });

  function headTo(kind: 'onmyway' | 'walk'): void {
    setOpen(false);
    onHeadTo(kind);
  }

  return (
    <>
      <SmallButton glyph={KIND_GLYPHS.onmyway} label="Requests" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Requests" onClose={() => setOpen(false)}>
          <Row
            glyph={KIND_GLYPHS.onmyway}
            title={KIND_NAMES.onmyway}
            detail="Share where you're going and when you'll get there"
            onPress={() => headTo('onmyway')}
          />
          <Row
            glyph={KIND_GLYPHS.walk}
            title={KIND_NAMES.walk}
            detail="Have your circle follow you until you arrive"
            onPress={() => headTo('walk')}
          />
          <Row
            glyph={KIND_GLYPHS.checkin}
            title="Ask everyone to check in"
            detail={ask.error ?? 'They have 30 minutes to answer'}
            onPress={ask.run}
          />
        </Sheet>
      )}
    </>
  );
}
