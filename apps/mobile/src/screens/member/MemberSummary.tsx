import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../circles/circle';
import { AlertBadge } from '../../components/AlertBadge';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { SharingBadge } from '../../components/SharingBadge';
import { useOpenAlertOf } from '../../hooks/use-alerts';
import { useLabel } from '../../hooks/use-label';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { useSharingState } from '../../hooks/use-sharing-state';
import { useWhereabouts } from '../../hooks/use-whereabouts';
import { isLowBattery } from '../../location/battery';
import { freshnessLabel, isStale } from '../../location/freshness';
import { SPACE } from '../../theme/tokens';

const FULL_FROM_PERCENT = 75;

export function MemberSummary({ member }: { member: Member }): ReactNode {
  const position = usePosition(member.id);
  const { state } = useSharingState(member);
  const alert = useOpenAlertOf(member.id);
  const address = useLabel(position);
  const now = useNow();

  return (
    <Row
      leading={<Avatar person={member} isGrey={position && isStale(position.ts, now)} />}
      title={useWhereabouts(member)}
      detail={position && [address, freshnessLabel(position.ts, now)].filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.badges}>
          {alert && <AlertBadge alert={alert} />}
          {state !== 'active' && <SharingBadge state={state} />}
          {position && <BatteryBadge battery={position.battery} />}
        </View>
      }
    />
  );
}

function BatteryBadge({ battery }: { battery: number | null }): ReactNode {
  const label = battery === null ? 'Unknown' : `${battery}%`;
  const isLow = isLowBattery(battery);
  const chargedGlyph = (battery ?? 0) >= FULL_FROM_PERCENT ? BatteryFull : BatteryMedium;
  return (
    <View accessible role="img" aria-label={`Battery ${label}`}>
      <Badge
        label={label}
        glyph={isLow ? BatteryLow : chargedGlyph}
        tone={isLow ? 'caution' : 'secondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: SPACE.xs } });
