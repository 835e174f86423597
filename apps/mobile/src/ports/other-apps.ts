export interface OtherApps {
  /** Opens the share sheet. Closing it without sharing is no failure. */
  share(message: string): Promise<void>;
  /** Hands a link to the dialler, the maps app or the browser. */
  open(url: string): Promise<void>;
}
