import type { Authenticator, Proof } from '../../src/ports/authenticator';

export interface StandInAuthenticator extends Authenticator {
  /** What the phone is set up with, best first. */
  enrolled: Proof[];
  /** What the person holding it can give. */
  passes: Proof[];
  asked: Proof[];
  isHiddenFromSwitcher: boolean;
}

export function createStandInAuthenticator(): StandInAuthenticator {
  const authenticator: StandInAuthenticator = {
    enrolled: ['biometrics', 'passcode'],
    passes: ['biometrics', 'passcode'],
    asked: [],
    isHiddenFromSwitcher: false,
    bestProof: async () => authenticator.enrolled[0],
    async ask(proof) {
      authenticator.asked.push(proof);
      return authenticator.passes.includes(proof);
    },
    hideFromSwitcher: (isHidden) => (authenticator.isHiddenFromSwitcher = isHidden),
  };
  return authenticator;
}
