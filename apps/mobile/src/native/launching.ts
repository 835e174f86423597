/** For adapters that hear from the phone before the app has started. */
export interface Launching {
  /** Resolves once every feature is listening. */
  whenStarted(): Promise<void>;
  /** On Android the app outlives its window, so one run can have many. */
  onNewWindow(listener: () => void): void;
}
