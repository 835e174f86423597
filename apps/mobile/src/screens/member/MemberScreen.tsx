import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { MemberMap } from './MemberMap';
import { MemberSummary } from './MemberSummary';

interface MemberScreenProps {
  memberId: string;
  onBack(): void;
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

function MemberDetail({ member, onBack }: MemberScreenProps & { member: Member }): ReactNode {
  return (
    <Screen title={member.name} status={useCircle().name} onBack={onBack}>
      <MemberMap member={member} />
      <MemberSummary member={member} />
    </Screen>
  );
}
