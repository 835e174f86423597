import { createApi, type Api } from '../api/api';
import { createCircleList, type CircleList } from '../circles/circle-list';
import { createEnvelopes, type Envelopes } from '../circles/envelopes';
import { createIdentity, type Identity } from '../circles/identity';
import { createInvites, type Invites } from '../circles/invites';
import { openKeyring, type Keyring } from '../circles/keyring';
import { createMembership, type Membership } from '../circles/membership';
import { createAccess, type Access } from '../location/access';
import { createConsent, type Consent } from '../location/consent';
import { createPositions, type Positions } from '../location/positions';
import { createSharing, type Sharing } from '../location/sharing';
import { createTracker, type Tracker } from '../location/tracker';
import { createUploads, type Uploads } from '../location/uploads';
import { createNotices, type Notices } from '../notifications/notices';
import type { Ports } from '../ports';
import { createInbox, type Inbox } from '../ws/inbox';
import { createLink, type Link } from '../ws/link';
import { createOutbox, type Outbox } from '../ws/outbox';
import { createPointInbox, type PointInbox } from '../ws/point-inbox';
import { createRecords, type Records } from '../ws/records';
import { createSnapshots, type Snapshots } from '../ws/snapshots';
import { createSync, type Sync } from '../ws/sync';
import { createBase, type Base } from './base';
import { createPhoneData, type PhoneData } from './phone-data';

// The core has three layers, and each knows only those before it.

/** What the phone holds: its keys, its circles, and what it knows of their members. */
export interface Local extends Base {
  circles: CircleList;
  keyring: Keyring;
  envelopes: Envelopes;
  consent: Consent;
  positions: Positions;
  inbox: Inbox;
  pointInbox: PointInbox;
  api: Api;
}

/** What keeps the phone and the server in step. */
export interface Connected extends Local {
  link: Link;
  snapshots: Snapshots;
  outbox: Outbox;
  sync: Sync;
  records: Records;
  identity: Identity;
}

/** A family on a map. Every other feature is built on this. */
export interface Core extends Connected {
  phoneData: PhoneData;
  membership: Membership;
  invites: Invites;
  sharing: Sharing;
  access: Access;
  tracker: Tracker;
  uploads: Uploads;
  notices: Notices;
}

export async function createCore(ports: Ports): Promise<Core> {
  const connected = createConnected(await createLocal(createBase(ports)));
  const phoneData = createPhoneData(connected);
  const access = await createAccess(connected);
  const tracker = createTracker({ ...connected, access });
  return {
    ...connected,
    phoneData,
    access,
    tracker,
    membership: createMembership(connected, phoneData),
    invites: createInvites(connected),
    sharing: createSharing(connected),
    uploads: createUploads({ ...connected, access, tracker }),
    notices: createNotices(connected),
  };
}

async function createLocal(base: Base): Promise<Local> {
  const circles = createCircleList(base);
  const keyring = await openKeyring(base.ports, circles.all());
  const envelopes = createEnvelopes(base, keyring);
  const consent = createConsent(base, circles);
  const positions = createPositions({ ...base, circles, consent });
  const held = { ...base, circles, keyring, envelopes, consent, positions };
  return {
    ...held,
    inbox: createInbox(held),
    pointInbox: createPointInbox(held),
    api: createApi(base, keyring),
  };
}

function createConnected(local: Local): Connected {
  const linked = {
    ...local,
    link: createLink(local, local.api),
    snapshots: createSnapshots(local),
  };
  const outbox = createOutbox(linked);
  const records = createRecords(local, local.inbox, outbox);
  return {
    ...linked,
    outbox,
    records,
    sync: createSync(linked),
    identity: createIdentity({ ...local, records }),
  };
}
