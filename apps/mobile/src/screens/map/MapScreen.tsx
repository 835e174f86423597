import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useOpenAlerts } from '../../hooks/use-alerts';
import { useCircle } from '../../hooks/use-circle';
import { CircleSwitcherSheet } from '../circles/CircleSwitcherSheet';
import { LiveRequests } from '../requests/LiveRequests';
import { RequestMenu } from '../requests/RequestMenu';
import { AlertBanners } from '../safety/AlertBanners';
import { FamilyMap } from './FamilyMap';
import { LateBanners } from './LateBanners';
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
  const [newestAlert] = useOpenAlerts();

  return (
    <Screen
      isFixed
      title={useCircle().name}
      {...useMapStatus()}
      titleMenu={{ label: 'Switch circle', onPress: () => setSwitching(true) }}
      trailing={<IconButton glyph={UserPlus} label="Invite someone" onPress={props.onInvite} />}
    >
      {/* The key scrolls it back to the top for a new alert. */}
      <ScrollView
        key={newestAlert?.id}
        style={styles.banners}
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        <AlertBanners />
        <LateBanners onMember={props.onMember} />
        <LiveRequests onOpen={props.onRequest} />
        <SharingBanners />
        <PermissionBanner />
        <UnsentBanner />
      </ScrollView>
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

// However many banners there are, they leave room for the map and the SOS button.
const styles = StyleSheet.create({ banners: { flexGrow: 0, maxHeight: '30%' } });
