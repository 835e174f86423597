export interface ReceivedPush {
  /** A record's id. It is also the id of the notification that the system shows for the push. */
  ciphertextRef: string;
  /** The person tapped that notification. */
  isTapped: boolean;
}

export interface Push {
  /** This phone's address at its push service. Nothing on Android, or while iOS has given none. */
  token(): Promise<string | undefined>;
  /**
   * Hears every push, the one that launched the app included. The phone stays awake until the
   * listener's promise settles.
   */
  onPush(listener: (push: ReceivedPush) => Promise<void>): void;
}
