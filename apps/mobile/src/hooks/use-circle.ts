import type { TierLimits } from '@homeport/shared';
import { createContext, useContext, useMemo } from 'react';
import { membersOf, type Circle, type Member } from '../circles/circle';
import { useApp } from './use-app';
import { useNow } from './use-now';

export const CircleContext = createContext<Circle | undefined>(undefined);

/** The circle on show. Every screen after onboarding has one. */
export function useCircle(): Circle {
  const circle = useContext(CircleContext);
  if (!circle) throw new Error('This screen needs a circle');
  return circle;
}

export function useMembers(): Member[] {
  const circle = useCircle();
  return useMemo(() => membersOf(circle), [circle]);
}

export function useLimits(): TierLimits {
  useNow();
  return useApp().circles.limits(useCircle().id);
}
