import { MINUTE_MS } from '@homeport/shared';
import MapGlyph from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Member } from '../../circles/circle';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Centrepiece } from '../../components/Centrepiece';
import { useIsCovered } from '../../components/Cover';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { useSharingState } from '../../hooks/use-sharing-state';
import { freshnessLabel } from '../../location/freshness';
import { findReading } from '../../requests/find-reading';
import { toMagneticDeg } from '../../requests/headings';
import { formatDistance } from '../../words/format';
import { PermissionBanner } from '../map/PermissionBanner';
import { Dial } from './Dial';
import { Pointer } from './Pointer';

const LIVE_FOR_MS = MINUTE_MS;

interface FindScreenProps {
  memberId: string;
  onBack(): void;
  onMap(): void;
}

export function FindScreen({ memberId, onBack, onMap }: FindScreenProps): ReactNode {
  const { finding } = useApp();
  const circle = useCircle();
  const member = useMembers().find(({ id }) => id === memberId);
  const isLooking = !useIsCovered() && member !== undefined;
  useEffect(
    () => (isLooking ? finding.start(circle.id, memberId) : undefined),
    [isLooking, finding, circle.id, memberId],
  );

  return (
    <Screen
      title={member ? `Find ${member.name}` : 'Find'}
      status={member && "They are told you're looking"}
      onBack={onBack}
    >
      <PermissionBanner />
      {member ? (
        <Guide member={member} onMap={onMap} />
      ) : (
        <EmptyState glyph={UserX} title="No longer here" body="This person has left the circle." />
      )}
    </Screen>
  );
}

function Guide({ member, onMap }: { member: Member; onMap(): void }): ReactNode {
  const { tracker } = useApp();
  const mine = useStore(tracker.store, tracker.lastFix);
  const theirs = usePosition(member.id);
  const { state } = useSharingState(member);
  const now = useNow();

  if (state === 'paused') {
    return (
      <EmptyState
        glyph={Pause}
        title="Paused"
        body={`Find works once ${member.name} resumes sharing.`}
      />
    );
  }
  if (!theirs) {
    return (
      <EmptyState
        glyph={MapPinOff}
        title="No location yet"
        body={`Waiting to hear from ${member.name}'s phone.`}
      />
    );
  }
  if (!mine || now - mine.ts > LIVE_FOR_MS) return <Loading label="Finding where you are…" />;

  const reading = findReading(mine, theirs);
  const isOld = now - theirs.ts > LIVE_FOR_MS;
  const age = freshnessLabel(theirs.ts, now);
  if (reading.verdict === 'tooFar') {
    const away = `${formatDistance(reading.metres)} away`;
    return (
      <EmptyState
        glyph={MapGlyph}
        title="Too far — use the map"
        body={isOld ? `${member.name} was ${away} ${age}.` : `${member.name} is ${away}.`}
      >
        <Button label="Open the map" onPress={onMap} />
      </EmptyState>
    );
  }

  return (
    <Centrepiece>
      {reading.verdict === 'nearby' ? (
        <Nearby member={member} />
      ) : (
        <Pointer reading={reading} magneticDeg={toMagneticDeg(reading.bearingDeg, mine, now)} />
      )}
      <Inset>
        <Text variant="detail" tone={isOld ? 'caution' : 'secondary'} isCentred>
          {isOld
            ? `This is where ${member.name} was ${age}. Waiting to hear from their phone.`
            : `Accurate to about ${formatDistance(reading.errorM)}`}
        </Text>
      </Inset>
    </Centrepiece>
  );
}

function Nearby({ member }: { member: Member }): ReactNode {
  const { haptics } = useApp().ports;
  useEffect(() => {
    haptics.play('tick');
  }, [haptics]);
  useAnnouncement(`${member.name} is nearby`);

  return (
    <>
      <Dial isLit>
        <Avatar person={member} size="large" />
      </Dial>
      <Text variant="code">Nearby</Text>
      <Text variant="barTitle">Look around you</Text>
    </>
  );
}
