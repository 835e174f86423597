/** Encrypted, synchronous and never backed up. */
export interface Storage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Its cost grows with history, so it is for erasing and exporting only. */
  keys(): string[];
}
