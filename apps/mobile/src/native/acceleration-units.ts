import type { Ports } from '../ports';

const GRAVITY_MPS2 = 9.80665;

/** The sensors library passes on each system's own unit: g on iOS, and m/s² on Android. */
export function sizeInG(
  { x, y, z }: { x: number; y: number; z: number },
  platform: Ports['platform'],
): number {
  const size = Math.hypot(x, y, z);
  return platform === 'ios' ? size : size / GRAVITY_MPS2;
}
