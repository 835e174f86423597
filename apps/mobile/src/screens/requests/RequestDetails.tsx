import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Member } from '../../circles/circle';
import { Inset } from '../../components/Inset';
import { ReachButtons } from '../../components/ReachButtons';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { targetOf } from '../../requests/etas';
import { isActive, isAsk, type Request } from '../../requests/request';
import { requestTitle, whereLine } from '../../requests/request-words';
import { useRequestStatus } from './use-requests';

interface RequestDetailsProps {
  request: Request;
  /** The member that this phone's owner would call about it. */
  contact?: Member;
}

export function RequestDetails({ request, contact }: RequestDetailsProps): ReactNode {
  const circle = useCircle();
  const now = useNow();
  const status = useRequestStatus(request);
  const ownerAt = usePosition(request.fromId);
  // Whoever is worried about a walker needs the way to the walker.
  const target = request.kind === 'walk' && contact ? ownerAt : targetOf(request, ownerAt);
  const title = requestTitle(request, circle, now);
  const isWaitingHere = request.kind === 'pickup' && request.fromId === circle.myId;
  const headedTo = isActive(request, now) && !isWaitingHere ? target : undefined;
  useAnnouncement(title);

  return (
    <Inset>
      <View>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        <Text variant="barTitle" tone={status.tone}>
          {status.text}
        </Text>
        {!isAsk(request) && <Text tone="secondary">{whereLine(request)}</Text>}
      </View>
      {Boolean(contact?.phone ?? headedTo) && <ReachButtons phone={contact?.phone} at={headedTo} />}
    </Inset>
  );
}
