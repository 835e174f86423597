import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { Sheet } from '../../components/Sheet';
import { MemberRow } from './MemberRow';

interface TogetherSheetProps {
  members: Member[];
  onMember(memberId: string): void;
  onClose(): void;
}

/** Who is on a shared pin. */
export function TogetherSheet({ members, onMember, onClose }: TogetherSheetProps): ReactNode {
  function open(memberId: string): void {
    onClose();
    onMember(memberId);
  }

  return (
    <Sheet title="Who is here" onClose={onClose}>
      {members.map((member) => (
        <MemberRow key={member.id} member={member} onPress={() => open(member.id)} />
      ))}
    </Sheet>
  );
}
