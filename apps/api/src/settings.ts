import { z } from 'zod';
import { StoreSettings } from './billing/store-settings';
import { PushSettings } from './push/push-settings';

const Count = z.coerce.number('must be a number').int('must be a whole number');
const Allowance = Count.min(1, 'must be at least 1');
const ProxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const Proxies = z
  .string()
  .transform((list) =>
    list
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .refine(
    (list) => list.every((entry) => ProxyAddress.safeParse(entry).success && !entry.endsWith('/0')),
    'must list addresses or ranges, such as 127.0.0.1, 10.0.0.0/8',
  );

/** The settings of the relay itself, as opposed to where it listens and stores. */
export const RelaySettings = z.object({
  INVITE_SECRET: z
    .string('is required; make one with `openssl rand -base64 32`')
    .min(32, 'must be at least 32 characters'),
  TRUSTED_PROXIES: Proxies.default([]),
  METRICS_TOKEN: z.string().min(16, 'must be at least 16 characters').optional(),
  REQUESTS_PER_MINUTE: Allowance.default(1200),
  REGISTRATIONS_PER_HOUR: Allowance.default(120),
  ACTS_PER_MINUTE: Allowance.default(600),
  FAILED_LOOKUPS_PER_HOUR: Allowance.default(60),
  GAZETTEER_REQUESTS_PER_MINUTE: Allowance.default(120),
});
export type RelaySettings = z.infer<typeof RelaySettings>;

const Settings = RelaySettings.extend({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('0.0.0.0'),
  PORT: Count.min(0, 'must be 0 to 65535').max(65_535, 'must be 0 to 65535').default(8080),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...PushSettings.shape,
}).and(StoreSettings);
export type Settings = z.infer<typeof Settings>;

export type SettingsVerdict = { settings: Settings } | { problems: string[] };

/** Lists every bad setting at once. A blank value counts as not set. */
export function readSettings(env: NodeJS.ProcessEnv): SettingsVerdict {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = Settings.safeParse(Object.fromEntries(given));
  if (parsed.success) return { settings: parsed.data };
  return { problems: parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`) };
}
