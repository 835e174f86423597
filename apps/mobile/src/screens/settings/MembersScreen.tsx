import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { LeaveSheet } from './LeaveSheet';

interface MembersScreenProps {
  onBack(): void;
  onInvite(): void;
}

function roleLine({ role, joinedTs }: Member): string {
  if (role === 'creator') return 'Can remove members';
  return `Joined ${new Date(joinedTs).toLocaleDateString(undefined, { dateStyle: 'medium' })}`;
}

export function MembersScreen({ onBack, onInvite }: MembersScreenProps): ReactNode {
  const { membership } = useApp();
  const circle = useCircle();
  const members = useMembers();
  const [removing, setRemoving] = useState<Member>();
  const [isLeaving, setLeaving] = useState(false);
  const canRemove = members.some((member) => member.isMe && member.role === 'creator');

  return (
    <Screen
      title="Members"
      status={circle.name}
      onBack={onBack}
      footer={<Button label="Invite someone" glyph={UserPlus} onPress={onInvite} />}
    >
      {members.map((member) => (
        <Row
          key={member.id}
          leading={<Avatar person={member} />}
          title={member.isMe ? `${member.name} (you)` : member.name}
          detail={roleLine(member)}
          trailing={
            canRemove &&
            !member.isMe && (
              <IconButton
                glyph={UserMinus}
                label={`Remove ${member.name}`}
                tone="secondary"
                onPress={() => setRemoving(member)}
              />
            )
          }
        />
      ))}
      <Row glyph={LogOut} tone="alarm" title="Leave circle" onPress={() => setLeaving(true)} />

      {removing && (
        <ConfirmSheet
          title={`Remove ${removing.name}?`}
          consequence={`${removing.name} will no longer see anyone in ${circle.name}, or anything sent from now on. Everyone is told, ${removing.name} included.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => membership.remove(circle.id, removing.id)}
          onClose={() => setRemoving(undefined)}
        />
      )}
      {isLeaving && <LeaveSheet onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
