import Hospital from 'lucide-react-native/icons/hospital';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { ReachButtons } from '../../components/ReachButtons';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { usePosition } from '../../hooks/use-position';
import { DrivingReportRow } from '../driving/DrivingReportRow';
import { FindRow } from '../find/FindRow';
import { AskRow } from '../requests/AskRow';
import { BirthdayRow } from './BirthdayRow';
import { LostPhoneRow } from './LostPhoneRow';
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
  const position = usePosition(member.id);
  const isReachable = !member.isMe && Boolean(member.phone ?? position);
  return (
    <Screen title={member.name} status={useCircle().name} onBack={onBack}>
      <MemberMap member={member} />
      <MemberSummary member={member} />
      {isReachable && (
        <Inset>
          <ReachButtons phone={member.phone} at={position} />
        </Inset>
      )}
      <MemberTimeline member={member} onSubscribe={props.onSubscribe} />
      <SectionLabel>Actions</SectionLabel>
      <FindRow member={member} onFind={props.onFind} />
      <Row
        glyph={Hospital}
        title={member.isMe ? 'Help near you' : 'Help near them'}
        onPress={props.onHelpNear}
      />
      <AskRow memberId={member.id} onRequest={props.onRequest} />
      <DrivingReportRow memberId={member.id} onPress={props.onDrivingReport} />
      <BirthdayRow member={member} onEditProfile={props.onEditProfile} />
      <LostPhoneRow member={member} />
    </Screen>
  );
}
