import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { KIND_NAMES } from '../../requests/request-words';
import { AskRow } from './AskRow';
import { KIND_GLYPHS } from './kind-glyphs';

interface RequestMenuProps {
  onHeadTo(kind: 'onmyway' | 'walk'): void;
  onRequest(requestId: string): void;
}

/** A button over the map, for the requests that have none in its action row. */
export function RequestMenu({ onHeadTo, onRequest }: RequestMenuProps): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function headTo(kind: 'onmyway' | 'walk'): void {
    setOpen(false);
    onHeadTo(kind);
  }

  function openRequest(requestId: string): void {
    setOpen(false);
    onRequest(requestId);
  }

  return (
    <>
      <IconButton
        glyph={KIND_GLYPHS.onmyway}
        label="More requests"
        isFloating
        onPress={() => setOpen(true)}
      />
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
          <AskRow onRequest={openRequest} />
        </Sheet>
      )}
    </>
  );
}
