import type { PhoneUse } from '../../src/ports/phone-use';

export interface StandInPhoneUse extends PhoneUse {
  isUnlocked: boolean;
}

export function createStandInPhoneUse(): StandInPhoneUse {
  const phoneUse: StandInPhoneUse = {
    isUnlocked: false,
    isInUse: async () => phoneUse.isUnlocked,
  };
  return phoneUse;
}
