/** `inactive` is the app switcher, or a system prompt over the app. */
export type Visibility = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  visibility(): Visibility;
  onChange(listener: (visibility: Visibility) => void): void;
  /** Hears every `homeport://` link, the one that launched the app included. */
  onLink(listener: (url: string) => void): void;
  /** On Android, keeps the socket and timers alive with no window, under a foreground service. */
  keepRunning(isWanted: boolean): void;
  /** On Android, lets the app draw over the phone's lock screen. */
  showOverLock(isShown: boolean): void;
}
