import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useCircle } from '../../hooks/use-circle';
import { CircleSwitcherSheet } from '../circles/CircleSwitcherSheet';
import { FamilyMap } from './FamilyMap';
import { PermissionBanner } from './PermissionBanner';
import { SharingBanners } from './SharingBanners';
import { UnsentBanner } from './UnsentBanner';
import { useMapStatus } from './use-map-status';

interface MapScreenProps {
  onMember(memberId: string): void;
  onInvite(): void;
  onNewCircle(): void;
  onJoinCircle(): void;
}

export function MapScreen(props: MapScreenProps): ReactNode {
  const [isSwitching, setSwitching] = useState(false);

  return (
    <Screen
      isFixed
      title={useCircle().name}
      {...useMapStatus()}
      titleMenu={{ label: 'Switch circle', onPress: () => setSwitching(true) }}
      trailing={<IconButton glyph={UserPlus} label="Invite someone" onPress={props.onInvite} />}
    >
      <SharingBanners />
      <PermissionBanner />
      <UnsentBanner />
      <FamilyMap onMember={props.onMember} onInvite={props.onInvite} />
      {isSwitching && (
        <CircleSwitcherSheet
          onNewCircle={props.onNewCircle}
          onJoinCircle={props.onJoinCircle}
          onClose={() => setSwitching(false)}
        />
      )}
    </Screen>
  );
}
