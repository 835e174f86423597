import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { AlertBadge } from '../../components/AlertBadge';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { SharingBadge } from '../../components/SharingBadge';
import { Text } from '../../components/Text';
import { useOpenAlertOf } from '../../hooks/use-alerts';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { useSharingState } from '../../hooks/use-sharing-state';
import { useWhereabouts } from '../../hooks/use-whereabouts';
import { freshnessLabel, isStale } from '../../location/freshness';
import { MAX_TEXT_SCALE } from '../../theme/tokens';

export function MemberRow({ member, onPress }: { member: Member; onPress(): void }): ReactNode {
  const position = usePosition(member.id);
  const { state } = useSharingState(member);
  const alert = useOpenAlertOf(member.id);
  const now = useNow();

  function trailing(): ReactNode {
    if (alert) return <AlertBadge alert={alert} />;
    if (state !== 'active') return <SharingBadge state={state} />;
    return (
      <Text variant="detail" tone="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}>
        {position && freshnessLabel(position.ts, now)}
      </Text>
    );
  }

  return (
    <Row
      title={member.isMe ? `${member.name} (you)` : member.name}
      detail={useWhereabouts(member)}
      leading={<Avatar person={member} isGrey={position && isStale(position.ts, now)} />}
      trailing={trailing()}
      onPress={onPress}
    />
  );
}
