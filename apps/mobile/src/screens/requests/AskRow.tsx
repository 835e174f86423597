import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { owesAnswer } from '../../requests/request';
import { formatClock } from '../../words/format';
import { KIND_GLYPHS } from './kind-glyphs';
import { useActiveRequests } from './use-requests';

interface AskRowProps {
  /** Without one, it asks everyone. */
  memberId?: string;
  onRequest(requestId: string): void;
}

/** Asks for a check-in and opens the ask. While one is waiting, it only opens that. */
export function AskRow({ memberId, onRequest }: AskRowProps): ReactNode {
  const { requests } = useApp();
  const { id: circleId, myId } = useCircle();
  const waiting = useActiveRequests()
    .filter(({ fromId }) => fromId === myId)
    .find((ask) => (memberId ? owesAnswer(ask, memberId) : ask.kind === 'checkin_all'));
  const ask = useAction(() =>
    onRequest(memberId ? requests.ask(circleId, memberId) : requests.askEveryone(circleId)),
  );
  if (memberId === myId) return null;

  return (
    <Row
      glyph={KIND_GLYPHS.checkin}
      title={memberId ? 'Ask to check in' : 'Ask everyone to check in'}
      detail={waiting ? `You asked at ${formatClock(waiting.openedTs)}` : ask.error}
      onPress={waiting ? () => onRequest(waiting.id) : ask.run}
    />
  );
}
