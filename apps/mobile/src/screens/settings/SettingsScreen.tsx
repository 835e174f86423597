import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Avatar } from '../../components/Avatar';
import { Inset } from '../../components/Inset';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';
import { useCircle, useLimits, useMembers } from '../../hooks/use-circle';
import { DISCLAIMER } from '../../words/disclaimer';
import { BillingRows } from '../billing/BillingRows';
import { LockRow } from './LockRow';
import { PauseRow } from './PauseRow';
import { SharingStatusRow } from './SharingStatusRow';

export type SettingsPage =
  | 'Profile'
  | 'SharingStatus'
  | 'Members'
  | 'Subscription'
  | 'CircleLook'
  | 'Appearance'
  | 'Transfer'
  | 'Privacy';

export function SettingsScreen({ onOpen }: { onOpen(page: SettingsPage): void }): ReactNode {
  const { profile } = useStore(useApp().identity.store);
  const people = useMembers().length;
  const limit = useLimits().members;
  const seatsTaken =
    people > limit ? `${people} people, and no one new can join` : `${people} of ${limit}`;

  return (
    <Screen title="Settings" status={useCircle().name}>
      {profile && (
        <Row
          leading={<Avatar person={profile} />}
          title={profile.name}
          detail="Name, color, phone and birthday"
          onPress={() => onOpen('Profile')}
        />
      )}

      <SectionLabel>Your sharing</SectionLabel>
      <PauseRow />
      <SharingStatusRow onPress={() => onOpen('SharingStatus')} />

      <SectionLabel>This circle</SectionLabel>
      <Row glyph={Users} title="Members" detail={seatsTaken} onPress={() => onOpen('Members')} />
      <BillingRows onOpen={onOpen} />

      <SectionLabel>This phone</SectionLabel>
      <LockRow />
      <Row glyph={SunMoon} title="Appearance" onPress={() => onOpen('Appearance')} />
      <Row
        glyph={ArrowRightLeft}
        title="Transfer to new phone"
        onPress={() => onOpen('Transfer')}
      />
      <Row glyph={EyeOff} title="Privacy" onPress={() => onOpen('Privacy')} />

      <Inset>
        <Text variant="detail" tone="secondary">
          {DISCLAIMER}
        </Text>
      </Inset>
    </Screen>
  );
}
