import { HelpKind } from '@homeport/shared';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Member } from '../../circles/circle';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import { UserError } from '../../core/errors';
import { HELP_WORDS } from '../../gazetteer/help-words';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useMembers } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { useSharingState } from '../../hooks/use-sharing-state';
import { isVague, type Fix } from '../../location/fix-filter';
import { freshnessLabel, isStale } from '../../location/freshness';
import { usePalette } from '../../theme/palette-context';
import { SPACE } from '../../theme/tokens';
import { formatDistance } from '../../words/format';
import { HelpList } from './HelpList';

const TABS = HelpKind.options.map((value) => ({ value, label: HELP_WORDS[value].tab }));

type Sighting = Pick<Fix, 'lat' | 'lon' | 'ts' | 'accuracyM'>;

interface HelpNearScreenProps {
  memberId: string;
  onBack(): void;
}

export function HelpNearScreen({ memberId, onBack }: HelpNearScreenProps): ReactNode {
  const member = useMembers().find(({ id }) => id === memberId);
  if (member) return <HelpNearMember member={member} onBack={onBack} />;
  return (
    <Screen title="Help near them" onBack={onBack}>
      <EmptyState glyph={UserX} title="No longer here" body="This person has left the circle." />
    </Screen>
  );
}

function HelpNearMember({ member, onBack }: { member: Member; onBack(): void }): ReactNode {
  const [kind, setKind] = useState<HelpKind>('hospital');
  const [ownFix, setOwnFix] = useState<Sighting>();
  const at = usePosition(member.id) ?? ownFix;
  const now = useNow();
  const borderColor = usePalette().divider;
  const title = `Help near ${member.isMe ? 'you' : member.name}`;

  if (!at) {
    return (
      <Screen title={title} onBack={onBack}>
        {member.isMe ? <NotSharing onLocated={setOwnFix} /> : <NoLocation member={member} />}
      </Screen>
    );
  }
  const status = `Located ${freshnessLabel(at.ts, now).toLowerCase()}`;
  return (
    <Screen title={title} status={status} onBack={onBack} isFixed>
      <View style={[styles.tabs, { borderColor }]}>
        <Chips label="Kind of help" options={TABS} chosen={[kind]} onPress={setKind} />
      </View>
      <ScrollView key={kind} contentContainerStyle={styles.list}>
        <DoubtBanner at={at} now={now} />
        <HelpList kind={kind} at={at} />
      </ScrollView>
    </Screen>
  );
}

function DoubtBanner({ at, now }: { at: Sighting; now: number }): ReactNode {
  if (isStale(at.ts, now)) {
    const message = `Distances are from the last known location, ${freshnessLabel(at.ts, now)}.`;
    return <Banner glyph={Clock} message={message} />;
  }
  const message = `The location is approximate, within ${formatDistance(at.accuracyM)}.`;
  return isVague(at) && <Banner glyph={Radar} message={message} />;
}

function NoLocation({ member }: { member: Member }): ReactNode {
  const isPaused = useSharingState(member).state === 'paused';
  const reason = isPaused ? 'has paused sharing' : 'has no recent location';
  return (
    <EmptyState
      glyph={MapPinOff}
      title="No location to search around"
      body={`${member.name} ${reason}. Call or message to ask where they are.`}
    />
  );
}

/** During a pause not even a cell leaves the phone, unless its owner asks. */
function NotSharing({ onLocated }: { onLocated(at: Sighting): void }): ReactNode {
  const { tracker } = useApp();
  const locate = useAction(async () => {
    await tracker.locate();
    const fix = tracker.lastFix();
    if (!fix) throw new UserError("Your phone can't tell where it is. Check that location is on.");
    onLocated(fix);
  });
  return (
    <EmptyState
      glyph={MapPinOff}
      title="You're not sharing your location"
      body="You can still look for help. Your circle sees nothing, and Homeport learns only the region."
    >
      <ErrorText message={locate.error} />
      <Button label="Use my location" isBusy={locate.isBusy} onPress={locate.run} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderBottomWidth: 1 },
  list: { flexGrow: 1 },
});
