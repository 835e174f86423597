import type { Grants, Permissions } from '../../src/ports/permissions';

export interface StandInPermissions extends Permissions {
  grants: Grants;
  /** How the person answers the system's prompts. */
  willAllow: boolean;
  openedPages: string[];
}

export function createStandInPermissions(): StandInPermissions {
  const grants: Grants = {
    location: 'unasked',
    notifications: 'unasked',
    isLocationOn: true,
    isPrecise: true,
    isBatteryRestricted: false,
  };

  const permissions: StandInPermissions = {
    grants,
    willAllow: true,
    openedPages: [],
    read: async () => ({ ...grants }),
    async askLocation(level) {
      if (permissions.willAllow) grants.location = level;
      else if (grants.location === 'unasked') grants.location = 'denied';
    },
    async askNotifications() {
      grants.notifications = permissions.willAllow ? 'granted' : 'denied';
    },
    async openSettings(page) {
      permissions.openedPages.push(page);
    },
  };
  return permissions;
}
