import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Member } from '../../circles/circle';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { Pin } from './Pin';
import { pinIndexesOf } from './together';

interface MemberPinsProps {
  members: Member[];
  onPress?(onThePin: Member[]): void;
}

/** People who are together share a pin, because their own would hide each other. */
export function MemberPins({ members, onPress }: MemberPinsProps): ReactNode {
  const { positions, consent } = useApp();
  const circleId = useCircle().id;
  useStore(consent.store);
  const pinIndexes = useStore(
    positions.storeOf(circleId),
    useShallow(() => pinIndexesOf(members.map(({ id }) => positions.latest(circleId, id)))),
  );

  return [...new Set(pinIndexes)].map((pinIndex) => {
    const together = members.filter((_, index) => pinIndexes[index] === pinIndex);
    return (
      <Pin
        key={together[0]?.id}
        members={together}
        onPress={onPress && (() => onPress(together))}
      />
    );
  });
}
