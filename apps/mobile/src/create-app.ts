import { createLooks, type Looks } from './billing/circle-look';
import { createSubscriptions, type Subscriptions } from './billing/subscriptions';
import { createChat, type Chat } from './chat/chat';
import { keepBirthdayReminders } from './circles/birthday-reminders';
import { announceCircleChanges } from './circles/circle-notices';
import { createCore, type Core } from './core/create-core';
import { startCore } from './core/start-core';
import { createDriving, type Driving } from './driving/driving';
import { createGazetteer, type Gazetteer } from './gazetteer/gazetteer';
import { createRetention, type Retention } from './location/retention';
import { createStatuses, type Statuses } from './location/statuses';
import { createLock, type Lock } from './lock/lock';
import { createLateList, type LateList } from './places/late-list';
import { startPlaceAlerts } from './places/place-alerts';
import { createPlaces, type Places } from './places/places';
import { createTimeline, type Timeline } from './places/timeline';
import { createVisits, type Visits } from './places/visits';
import type { Ports } from './ports';
import { createFinding, type Finding } from './requests/finding';
import { createRequests, type Requests } from './requests/requests';
import { createSafety, type Safety } from './safety/safety';
import { createPreferences, type Preferences } from './store/preferences';
import { discardHalfRestore } from './transfer/belongings';
import { createHandover, type Handover } from './transfer/handover';
import { followLinks } from './widgets/links';
import { keepWidgetsFresh } from './widgets/snapshot';

export interface Homeport extends Core {
  preferences: Preferences;
  statuses: Statuses;
  lock: Lock;
  places: Places;
  driving: Driving;
  gazetteer: Gazetteer;
  requests: Requests;
  finding: Finding;
  looks: Looks;
  handover: Handover;
  safety: Safety;
  subscriptions: Subscriptions;
  retention: Retention;
  visits: Visits;
  lateList: LateList;
  timeline: Timeline;
  chat: Chat;
}

/** The whole app but its screens. It runs the same in the background, the preview and the tests. */
export async function createApp(ports: Ports): Promise<Homeport> {
  const core = await createCore(ports);
  await discardHalfRestore(core);

  const preferences = createPreferences(core.stores);
  const statuses = createStatuses(core);
  const retention = createRetention(core);
  const lock = createLock(core);
  const driving = createDriving(core);
  const gazetteer = createGazetteer(core);
  const places = createPlaces(core);
  const requests = createRequests(core, places, gazetteer);
  const finding = createFinding(core);
  const looks = createLooks(core);
  const handover = createHandover(core, lock);
  const safety = createSafety(core, driving);
  const subscriptions = createSubscriptions(core);
  const visits = createVisits(core, places, retention);
  const lateList = createLateList(core);
  const timeline = createTimeline(core);
  const chat = createChat(core, lock);
  announceCircleChanges(core);
  keepBirthdayReminders(core);
  keepWidgetsFresh(core);
  followLinks(core);
  retention.onDelete(driving.trips.deleteBefore);
  startPlaceAlerts(core, { places, visits, retention, lateList });

  startCore(core);
  return {
    ...core,
    preferences,
    statuses,
    lock,
    places,
    driving,
    gazetteer,
    requests,
    finding,
    looks,
    handover,
    safety,
    subscriptions,
    retention,
    visits,
    lateList,
    timeline,
    chat,
  };
}
