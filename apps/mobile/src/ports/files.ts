/** One private folder. It is never backed up, and the system may empty it when space is short. */
export interface Files {
  read(name: string): Promise<Uint8Array | undefined>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** A file that is not there is no failure. */
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}
