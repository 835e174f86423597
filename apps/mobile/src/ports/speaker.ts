/** Plays one of `Files` at a time. */
export interface Speaker {
  /** Resolves once the sound has begun. */
  play(
    fileName: string,
    onProgress: (positionMs: number) => void,
    onEnd: () => void,
  ): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}
