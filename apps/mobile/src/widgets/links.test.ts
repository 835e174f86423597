import { describe, expect, it } from 'vitest';
import { destinationOf } from './links';

describe('a link', () => {
  it.each([
    ['homeport://map', 'Map'],
    ['homeport://sos', 'Sos'],
    ['homeport://check-in', 'CheckIn'],
    ['homeport://pick-me-up', 'PickMeUp'],
  ])('%s leads to %s', (link, screen) => {
    expect(destinationOf(link)).toEqual({ screen });
  });

  it.each(['HOMEPORT://SOS', ' homeport://sos/ ', 'homeport:sos'])(
    'is understood as "%s"',
    (link) => {
      expect(destinationOf(link)).toEqual({ screen: 'Sos' });
    },
  );

  it('passes none of its parameters on', () => {
    expect(destinationOf('homeport://sos?send=now&circleId=1#id')).toEqual({ screen: 'Sos' });
  });

  it.each(['homeport://settings', 'homeport://sos/send', 'homeport://', 'https://sos', ''])(
    'leads to the map when it is the unknown "%s"',
    (link) => {
      expect(destinationOf(link)).toEqual({ screen: 'Map' });
    },
  );
});
