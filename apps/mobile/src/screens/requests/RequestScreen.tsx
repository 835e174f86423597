import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { isActive, isAsk, nextMove, takesPart, type Request } from '../../requests/request';
import { KIND_NAMES } from '../../requests/request-words';
import { SharingBanners } from '../map/SharingBanners';
import { AlertBanners } from '../safety/AlertBanners';
import { AnswerList } from './AnswerList';
import { RequestButtons } from './RequestButtons';
import { RequestDetails } from './RequestDetails';
import { RequestMap } from './RequestMap';
import { useRequest } from './use-requests';

interface RequestScreenProps {
  requestId: string;
  onBack(): void;
  onFind(memberId: string): void;
}

export function RequestScreen(props: RequestScreenProps): ReactNode {
  const request = useRequest(props.requestId);
  if (request) return <KnownRequest {...props} request={request} />;
  return (
    <Screen title="Request" onBack={props.onBack}>
      <EmptyState
        glyph={Clock}
        title="This request is over"
        body="There is nothing left to follow."
      />
    </Screen>
  );
}

function KnownRequest(props: RequestScreenProps & { request: Request }): ReactNode {
  const { request, onBack, onFind } = props;
  const { name, myId } = useCircle();
  const isLive = isActive(request, useNow());
  const move = nextMove(request, myId);
  const canAct = isLive && (move !== undefined || takesPart(request, myId));
  const contactId = request.fromId === myId ? request.driverId : request.fromId;
  const contact = useMembers().find(({ id }) => id === contactId && !isAsk(request));

  return (
    <Screen
      isFixed
      title={KIND_NAMES[request.kind]}
      status={name}
      onBack={onBack}
      trailing={
        isLive &&
        contact && <Button label="Find" variant="quiet" onPress={() => onFind(contact.id)} />
      }
      footer={canAct && <RequestButtons request={request} move={move} />}
    >
      <AlertBanners />
      {canAct && <SharingBanners />}
      {!isAsk(request) && <RequestMap request={request} />}
      <ScrollView style={!isAsk(request) && styles.underMap}>
        <RequestDetails request={request} contact={contact} />
        <AnswerList ask={request} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ underMap: { flexGrow: 0, maxHeight: '55%' } });
