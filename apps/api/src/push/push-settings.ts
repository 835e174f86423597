import { z } from 'zod';

export const PushSettings = z.object({
  PUSH_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
    .refine((url) => !/\/\/[^/]*@/.test(url), 'must hold no password; use PUSH_GATEWAY_SECRET')
    .optional(),
  PUSH_GATEWAY_SECRET: z
    .string()
    .regex(/^[!-~]+$/, 'must be printable ASCII with no spaces')
    .optional(),
});
export type PushSettings = z.infer<typeof PushSettings>;
