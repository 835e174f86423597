import * as Keychain from 'react-native-keychain';
import type { Authenticator, Proof } from '../ports/authenticator';
import Foreground from './specs/NativeForeground';

const ACCESS_CONTROL: Record<Proof, Keychain.ACCESS_CONTROL> = {
  biometrics: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  passcode: Keychain.ACCESS_CONTROL.DEVICE_PASSCODE,
};

export function createNativeAuthenticator(): Authenticator {
  return {
    async bestProof() {
      if (!(await Keychain.isPasscodeAuthAvailable())) return undefined;
      return (await Keychain.getSupportedBiometryType()) ? 'biometrics' : 'passcode';
    },
    // The keychain rejects for a wrong face, a dismissed prompt and a lockout alike.
    ask: (proof, reason) => readGuardedItem(proof, reason).catch(() => false),
    hideFromSwitcher: (isHidden) => Foreground?.hideFromSwitcher(isHidden),
  };
}

/**
 * The item holds nothing, and is made afresh because a change of screen lock voids the old one.
 * There is one prompt: iOS asks at the read, and Android at the write, which covers the read.
 */
async function readGuardedItem(proof: Proof, reason: string): Promise<boolean> {
  const service = 'lock';
  const guard = {
    service,
    accessControl: ACCESS_CONTROL[proof],
    authenticationPrompt: { title: reason },
  };
  await Keychain.resetGenericPassword({ service });
  await Keychain.setGenericPassword('homeport', 'lock', {
    ...guard,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM,
  });
  return (await Keychain.getGenericPassword(guard)) !== false;
}
