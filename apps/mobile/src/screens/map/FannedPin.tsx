import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Member } from '../../circles/circle';
import { fanSlot } from '../../components/map/fan-out';
import { MemberPin } from '../../components/map/MemberPin';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

/** A member's pin, moved aside for those of the people they are with. */
export function FannedPin({ member, onPress }: { member: Member; onPress(): void }): ReactNode {
  const { positions } = useApp();
  const circleId = useCircle().id;
  const slot = useStore(
    positions.storeOf(circleId),
    useShallow(() => fanSlot(positions.latest(circleId, member.id), positions.everyone(circleId))),
  );
  return <MemberPin member={member} slot={slot} onPress={onPress} />;
}
