import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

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
export const Birthday = z.object({ month: z.int().min(1).max(12), day: z.int().min(1).max(31) });
export type Birthday = z.infer<typeof Birthday>;

export const Profile = z.object({
  name: Name,
  color: MemberColor,
  phone: z.string().max(30).optional(),
  birthday: Birthday.optional(),
});
export type Profile = z.infer<typeof Profile>;
