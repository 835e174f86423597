import { z } from 'zod';
import { longestMonth } from './birthday-dates';

const MAX_NAME_LENGTH = 40;

export const MemberColor = z.enum([
  'sky',
  'marigold',
  'fern',
  'orchid',
  'apricot',
  'lagoon',
  'iris',
  'lime',
  'blossom',
  'mint',
  'clay',
  'mist',
]);
export type MemberColor = z.infer<typeof MemberColor>;

/** The name of a person, a circle or a place. */
export const Name = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`);

/** With no year, so that it gives away no one's age. */
export const Birthday = z
  .object({
    month: z.int('Choose a month too.').min(1).max(12),
    day: z.int('Enter the day as a number.').min(1, 'Enter the day too.'),
  })
  .refine(({ month, day }) => day <= longestMonth(month), 'That month has no such day.');
export type Birthday = z.infer<typeof Birthday>;

const PhoneNumber = z
  .string()
  .regex(/^\(?\+?[\d\s()./\u2010-\u2015-]{2,28}\d$/, 'Use digits, with + for the country code.');

export const Profile = z.object({
  name: Name,
  color: MemberColor,
  phone: PhoneNumber.optional(),
  birthday: Birthday.optional(),
});
export type Profile = z.infer<typeof Profile>;
