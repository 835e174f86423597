import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../circles/circle';
import { Text } from '../../components/Text';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { isActive, owesAnswer } from '../../requests/request';
import type { RequestKind } from '../../requests/request-records';
import { forgottenTitle, spotName } from '../../requests/request-words';
import { usePalette } from '../../theme/palette-context';
import { RADIUS, SPACE } from '../../theme/tokens';
import { CheckInButton } from './CheckInButton';
import { RequestSummary } from './RequestSummary';
import { useRequest } from './use-requests';

interface RequestCardProps {
  requestId: string;
  /** With `fromId`, all that is left to show once the phone has forgotten the request. */
  kind: RequestKind;
  fromId: string;
  onOpen(): void;
}

/** Any request or check-in, live, for the chat. */
export function RequestCard({ requestId, kind, fromId, onOpen }: RequestCardProps): ReactNode {
  const palette = usePalette();
  const circle = useCircle();
  const request = useRequest(requestId);
  const now = useNow();

  if (!request) {
    return (
      <Text variant="detail" tone="secondary" isCentred>
        {forgottenTitle(kind, fromId, circle)}
      </Text>
    );
  }

  return (
    <View style={[styles.card, { backgroundColor: palette.panel, borderColor: palette.divider }]}>
      <RequestSummary request={request} onOpen={onOpen}>
        {Object.entries(request.answers).map(([memberId, answer]) => (
          <Text key={memberId} variant="detail" numberOfLines={1}>
            {`${nameOf(circle, memberId)}: ${spotName(answer?.spot)}`}
          </Text>
        ))}
      </RequestSummary>
      {isActive(request, now) && owesAnswer(request, circle.myId) && (
        <CheckInButton variant="outline" style={styles.answer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.avatar, overflow: 'hidden' },
  answer: { marginHorizontal: SPACE.lg, marginTop: SPACE.xs, marginBottom: SPACE.md },
});
