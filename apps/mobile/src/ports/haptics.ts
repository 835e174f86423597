export type Haptic = 'tick' | 'success' | 'alarm';

export interface Haptics {
  play(haptic: Haptic): void;
}
