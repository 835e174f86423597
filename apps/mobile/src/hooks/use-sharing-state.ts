import { sharingStateOf, type SharingState } from '@homeport/shared';
import { useStore } from 'zustand';
import type { Member } from '../circles/circle';
import { useApp } from './use-app';
import { useNow } from './use-now';

/** This phone's own pause shows at once, whether or not the server has heard of it. */
export function useSharingState(member: Member): { state: SharingState; pausedUntil: number } {
  const consent = useStore(useApp().consent.store);
  const pausedUntil = member.isMe ? consent.pausedUntil : (member.pausedUntil ?? 0);
  return { state: sharingStateOf({ ...member, pausedUntil }, useNow()), pausedUntil };
}
