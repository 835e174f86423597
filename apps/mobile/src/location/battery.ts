const LOW_UNDER_PERCENT = 10;
const RECOVERED_FROM_PERCENT = 20;

export function isLowBattery(battery: number | null): boolean {
  return battery !== null && battery < LOW_UNDER_PERCENT;
}

/** Well above low, so that a battery hovering around 10% is reported only once. */
export function hasRecovered(battery: number | null): boolean {
  return battery !== null && battery >= RECOVERED_FROM_PERCENT;
}
