import { z } from 'zod';
import type { RawFix } from '../../ports/locator';

const TrackedLocation = z.object({
  timestamp: z.coerce.date(),
  /** One of several tries on the way to a fix. */
  sample: z.boolean().nullish(),
  coords: z.object({
    latitude: z.number(),
    longitude: z.number(),
    accuracy: z.number(),
    speed: z.number().nullish(),
  }),
  /** From 0 to 1, or -1. */
  battery: z.object({ level: z.number() }).nullish(),
});

/** Reads a location of the tracking library, whose headless events come with no type. */
export function trackedFix(location: unknown): RawFix | undefined {
  const { data } = TrackedLocation.safeParse(location);
  if (!data || data.sample) return undefined;
  const { timestamp, coords, battery } = data;
  return {
    ts: timestamp.getTime(),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed ?? undefined,
    battery: battery ? Math.round(battery.level * 100) : undefined,
  };
}
