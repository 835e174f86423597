import type { Core } from '../core/create-core';
import type { Destination } from '../notifications/destination';

// React Native's URL does not parse a custom scheme.
const LINK = /^homeport:\/*([a-z-]+)\/*(?:[?#].*)?$/;

export function destinationOf(link: string): Destination {
  switch (LINK.exec(link.trim().toLowerCase())?.[1]) {
    case 'sos':
      return { screen: 'Sos' };
    case 'check-in':
      return { screen: 'CheckIn' };
    case 'pick-me-up':
      return { screen: 'PickMeUp' };
    default:
      return { screen: 'Map' };
  }
}

/** Any web page can open a link, so a link only ever navigates. */
export function followLinks({ ports, circles, notices }: Core): void {
  ports.lifecycle.onLink((link) => {
    // It would otherwise lie in wait through onboarding.
    if (circles.all().length > 0) notices.goTo(destinationOf(link));
  });
}
