import { Linking } from 'react-native';
import Share from 'react-native-share';
import { UserError } from '../core/errors';
import type { OtherApps } from '../ports/other-apps';

export function createNativeOtherApps(): OtherApps {
  return {
    async share(message) {
      await Share.open({ message, failOnCancel: false });
    },

    async open(url) {
      await Linking.openURL(url).catch((cause) => {
        throw new UserError("This phone couldn't open that.", { cause });
      });
    },
  };
}
