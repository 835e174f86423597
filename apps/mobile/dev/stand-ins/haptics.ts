import type { Haptic, Haptics } from '../../src/ports/haptics';

export interface StandInHaptics extends Haptics {
  played: Haptic[];
}

export function createStandInHaptics(): StandInHaptics {
  const played: Haptic[] = [];
  return { played, play: (haptic) => played.push(haptic) };
}
