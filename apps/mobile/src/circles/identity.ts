import type { StoreApi } from 'zustand/vanilla';
import type { Base } from '../core/base';
import { UserError } from '../core/errors';
import { checked } from '../core/checked';
import type { Records } from '../ws/records';
import type { Card } from './circle';
import type { CircleList } from './circle-list';
import { CARD_RECORD } from './circle-records';
import type { Keyring } from './keyring';
import { Profile } from './profile';

/** Who this phone's owner is, to every circle that they are in. */
export interface Identity {
  store: StoreApi<{ profile?: Profile }>;
  setProfile(profile: Profile): void;
  card(): Card;
}

type IdentityParts = Base & { keyring: Keyring; circles: CircleList; records: Records };

export function createIdentity({ stores, keyring, circles, records }: IdentityParts): Identity {
  const store = stores.saved<{ profile?: Profile }>('identity', {});

  function card(): Card {
    const { profile } = store.getState();
    if (!profile) throw new UserError('Enter your name first.');
    return { keys: keyring.device().publicKeys, profile };
  }

  return {
    store,
    card,
    setProfile(profile) {
      store.setState({ profile: checked(Profile, profile) });
      const body = { ...card(), isJoining: false };
      for (const circle of circles.all()) records.send(CARD_RECORD, { circleId: circle.id, body });
    },
  };
}
