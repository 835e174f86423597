import Hospital from 'lucide-react-native/icons/hospital';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { DrivingReportRow } from '../driving/DrivingReportRow';
import { AlertBanners } from '../safety/AlertBanners';
import { BirthdayRow } from './BirthdayRow';
import { LostPhoneRow } from './LostPhoneRow';
import { MemberActions } from './MemberActions';
import { MemberMap } from './MemberMap';
import { MemberSummary } from './MemberSummary';
import { MemberTimeline } from './MemberTimeline';

interface MemberScreenProps {
  memberId: string;
  onBack(): void;
  onEditProfile(): void;
  onSubscribe(): void;
  onFind(): void;
  onHelpNear(): void;
  onRequest(requestId: string): void;
  onDrivingReport(): void;
}

export function MemberScreen(props: MemberScreenProps): ReactNode {
  const member = useMembers().find(({ id }) => id === props.memberId);
  if (member) return <MemberDetail {...props} member={member} />;
  return (
    <Screen title="Member" onBack={props.onBack}>
      <EmptyState glyph={UserX} title="No longer here" body="This person has left the circle." />
    </Screen>
  );
}

function MemberDetail(props: MemberScreenProps & { member: Member }): ReactNode {
  const { member, onBack } = props;
  return (
    <Screen title={member.name} status={useCircle().name} onBack={onBack}>
      <AlertBanners />
      <MemberMap member={member} />
      <MemberSummary member={member} />
      {!member.isMe && <MemberActions {...props} />}
      <MemberTimeline member={member} onSubscribe={props.onSubscribe} />
      <SectionLabel>More</SectionLabel>
      {member.isMe && <Row glyph={Hospital} title="Help near you" onPress={props.onHelpNear} />}
      <DrivingReportRow memberId={member.id} onPress={props.onDrivingReport} />
      <BirthdayRow member={member} onEditProfile={props.onEditProfile} />
      <LostPhoneRow member={member} />
    </Screen>
  );
}
