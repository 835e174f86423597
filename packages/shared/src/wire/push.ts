import { z } from 'zod';

/** Null for a phone that has no token, which clears the one that its identity had before. */
export const PushRegistration = z.object({
  token: z
    .string()
    .regex(/^[!-~]{1,1024}$/, 'must be 1 to 1024 printable ASCII characters')
    .nullable(),
});

export const PushRegistrationReply = z.object({ hasGateway: z.boolean() });
