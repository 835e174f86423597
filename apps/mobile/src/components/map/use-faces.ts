import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Member } from '../../circles/circle';
import { useOpenAlerts } from '../../hooks/use-alerts';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { freshnessLabel, isStale } from '../../location/freshness';
import type { Position } from '../../location/point';
import type { Alert } from '../../safety/alert';

/** One person, as a pin shows them. */
export interface Face {
  member: Member;
  position: Position;
  freshness: string;
  isGrey: boolean;
  isLost: boolean;
  alert: Alert | undefined;
}

function urgencyOf({ alert, isLost, isGrey }: Face): number {
  if (alert) return 3;
  if (isLost) return 2;
  return isGrey ? 0 : 1;
}

function mostUrgentFirst(a: Face, b: Face): number {
  return urgencyOf(b) - urgencyOf(a);
}

/** Whose tag a pin bears: the most urgent, and of those the one heard from longest ago. */
export function speakerOf(faces: Face[]): Face | undefined {
  return [...faces].sort((a, b) => mostUrgentFirst(a, b) || a.position.ts - b.position.ts)[0];
}

/** Those who have a position, the most urgent first. */
export function useFaces(members: Member[]): Face[] {
  const { positions, consent } = useApp();
  const circleId = useCircle().id;
  const alerts = useOpenAlerts();
  const now = useNow();
  useStore(consent.store);
  const latest = useStore(
    positions.storeOf(circleId),
    useShallow(() => members.map(({ id }) => positions.latest(circleId, id))),
  );

  return members
    .flatMap((member, index) => {
      const position = latest[index];
      if (!position) return [];
      return {
        member,
        position,
        freshness: freshnessLabel(position.ts, now),
        isGrey: isStale(position.ts, now),
        isLost: member.lostBy !== null,
        alert: alerts.find(({ memberId }) => memberId === member.id),
      };
    })
    .sort(mostUrgentFirst);
}
