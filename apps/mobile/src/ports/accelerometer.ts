export interface Acceleration {
  ts: number;
  /** Its size in g, gravity included: 1 at rest, and 0 in free fall. */
  g: number;
}

/** Reports at 50 Hz or more, since an impact can be over in a few hundredths of a second. */
export interface Accelerometer {
  /** Replaces any earlier listener. */
  start(listener: (sample: Acceleration) => void): void;
  stop(): void;
}
