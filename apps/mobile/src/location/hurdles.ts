import type { Core } from '../core/create-core';
import type { Grants } from '../ports/permissions';
import { canLocate } from './access';

/** The phone's settings that can stop sharing or alerts, worst first. */
export const HURDLES = [
  'locationOff',
  'location',
  'notifications',
  'always',
  'precise',
  'battery',
] as const;
export type Hurdle = (typeof HURDLES)[number];

export const HURDLE_WORDS: Record<Hurdle, { title: string; problem: string; fine: string }> = {
  locationOff: {
    title: "Phone's location",
    problem: "Location is turned off on this phone, so your circle can't see you.",
    fine: 'Turned on',
  },
  location: {
    title: 'Location access',
    problem: "Homeport can't use your location, so your circle can't see you.",
    fine: 'Allowed',
  },
  notifications: {
    title: 'Notifications',
    problem: 'Notifications are off, so you could miss an SOS.',
    fine: 'Allowed',
  },
  always: {
    title: 'Sharing in the background',
    problem: 'Your circle sees you only while Homeport is open.',
    fine: 'Allowed all the time',
  },
  precise: {
    title: 'Precise location',
    problem: "Precise location is off, so your pin is rough and place alerts won't work.",
    fine: 'Turned on',
  },
  battery: {
    title: 'Battery saving',
    problem: 'Battery saving can delay your pin and the alerts you get.',
    fine: 'Not holding Homeport back',
  },
};

export function hurdlesIn(grants: Grants): Hurdle[] {
  const isInTheWay: Record<Hurdle, boolean> = {
    locationOff: !grants.isLocationOn,
    location: !canLocate(grants),
    notifications: grants.notifications !== 'granted',
    always: grants.location !== 'always',
    precise: !grants.isPrecise,
    battery: grants.isBatteryRestricted,
  };
  return HURDLES.filter((hurdle) => isInTheWay[hurdle]);
}

/** The phone's settings list a permission only once the app has asked for it. */
export async function fixHurdle({ access, ports }: Core, hurdle: Hurdle): Promise<unknown> {
  const { location, notifications } = access.store.getState().grants;
  if (hurdle === 'locationOff') return ports.permissions.openSettings('location');
  if (hurdle === 'battery') return ports.permissions.openSettings('battery');
  if (hurdle === 'notifications' && notifications === 'unasked') return access.askNotifications();
  if (hurdle !== 'notifications' && location === 'unasked') return access.askLocation('whenInUse');
  return ports.permissions.openSettings('app');
}
