export interface Microphone {
  /**
   * Records into one of `Files`, after asking for the permission if need be. `onLevel` hears the
   * loudness, from 0 to 1, several times a second.
   */
  start(fileName: string, onLevel: (level: number) => void): Promise<'recording' | 'refused'>;
  /** Resolves once the file is complete. */
  stop(): Promise<void>;
}
