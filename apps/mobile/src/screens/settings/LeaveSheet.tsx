import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';

function consequenceOf(members: Member[], isLastCircle: boolean, isPayer: boolean): string {
  const heir = members.find((member) => !member.isMe);
  const isCreator = members.some((member) => member.isMe && member.role === 'creator');
  return [
    heir
      ? 'You will stop seeing each other, and coming back takes a new invite.'
      : 'You are its only member, so the circle will be deleted.',
    heir && isCreator && `${heir.name} will look after the circle.`,
    isPayer && "Leaving doesn't cancel your subscription.",
    isLastCircle && 'This is your last circle, so Homeport will erase its data from this phone.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function LeaveSheet({ onClose }: { onClose(): void }): ReactNode {
  const { circles, membership, notices } = useApp();
  const circle = useCircle();
  const isLastCircle = circles.all().length === 1;
  const isPayer = circle.subscription?.payerMemberId === circle.myId;

  async function leave(): Promise<void> {
    await membership.leave(circle.id);
    if (!isLastCircle) notices.goTo({ screen: 'Map' });
  }

  return (
    <ConfirmSheet
      title={`Leave ${circle.name}?`}
      consequence={consequenceOf(useMembers(), isLastCircle, isPayer)}
      confirmLabel="Leave"
      isDestructive
      onConfirm={leave}
      onClose={onClose}
    />
  );
}
