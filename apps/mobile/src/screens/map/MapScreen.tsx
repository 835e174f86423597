import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useCircle } from '../../hooks/use-circle';
import { CircleSwitcherSheet } from '../circles/CircleSwitcherSheet';
import { LiveRequests } from '../requests/LiveRequests';
import { RequestMenu } from '../requests/RequestMenu';
import { AlertBanners } from '../safety/AlertBanners';
import { FamilyMap } from './FamilyMap';
import { PermissionBanner } from './PermissionBanner';
import { QuickActions } from './QuickActions';
import { SharingBanners } from './SharingBanners';
import { UnsentBanner } from './UnsentBanner';
import { useMapStatus } from './use-map-status';

interface MapScreenProps {
  onMember(memberId: string): void;
  onInvite(): void;
  onNewCircle(): void;
  onJoinCircle(): void;
  onRequest(requestId: string): void;
  onHeadTo(kind: 'onmyway' | 'walk'): void;
  onPickMeUp(): void;
  onSos(): void;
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
      <AlertBanners />
      <SharingBanners />
      <PermissionBanner />
      <UnsentBanner />
      <LiveRequests onOpen={props.onRequest} />
      <FamilyMap
        onMember={props.onMember}
        onInvite={props.onInvite}
        menu={<RequestMenu onHeadTo={props.onHeadTo} onRequest={props.onRequest} />}
      />
      <QuickActions onPickMeUp={props.onPickMeUp} onSos={props.onSos} />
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
