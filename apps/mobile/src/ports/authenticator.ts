export type Proof = 'biometrics' | 'passcode';

export interface Authenticator {
  /** The best proof that this phone can ask for. Nothing, if it has no screen lock. */
  bestProof(): Promise<Proof | undefined>;
  /** Shows the system's prompt once. False if it failed or was dismissed. */
  ask(proof: Proof, reason: string): Promise<boolean>;
  /** Android takes the app switcher's picture before the app can cover itself. */
  hideFromSwitcher(isHidden: boolean): void;
}
