import { z } from 'zod';

/** Where a notification or a link leads. Going there never sends anything. */
export const Destination = z.object({
  screen: z.enum([
    'Map',
    'Chat',
    'Places',
    'Safety',
    'Settings',
    'Member',
    'Alert',
    'Request',
    'Sos',
    'CheckIn',
    'PickMeUp',
    'SharingStatus',
  ]),
  circleId: z.string().optional(),
  /** The member, alert or request that the screen is about. */
  id: z.string().optional(),
});
export type Destination = z.infer<typeof Destination>;
