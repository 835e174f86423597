import { distanceM, type LatLon } from '@homeport/shared';

const TOGETHER_WITHIN_M = 40;
const PINS_PER_ROW = 4;

/** How far a pin is moved from its spot, in pin widths to the right and pin heights up. */
export interface FanSlot {
  column: number;
  row: number;
}

/** A family at home is in one spot, and their pins would otherwise hide each other. */
export function fanSlot(mine: LatLon | undefined, everyone: LatLon[]): FanSlot {
  if (!mine) return { column: 0, row: 0 };
  const together = everyone.filter((other) => distanceM(mine, other) <= TOGETHER_WITHIN_M);
  const index = together.indexOf(mine);
  const row = Math.floor(index / PINS_PER_ROW);
  const inRow = Math.min(PINS_PER_ROW, together.length - row * PINS_PER_ROW);
  return { column: (index % PINS_PER_ROW) - (inRow - 1) / 2, row };
}
