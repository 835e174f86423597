import { inTown, SPOTS } from '@homeport/api/dev/sample-town';
import { distanceM, MINUTE_MS, SECOND_MS, type LatLon } from '@homeport/shared';
import type { RawFix } from '../../src/ports/locator';
import type { PreviewPhone, PreviewPhones } from './preview-phone';

const PACE_MPS = 1.5;
const { Home, School, Office, Park, Gym } = SPOTS;

/** A street corner, or a spot with the minutes spent there. */
type Waypoint = LatLon & { minutes?: number };

const BENS_WAY: Waypoint[] = [
  { ...Home, minutes: 35 },
  inTown(-420, -240),
  inTown(-800, -240),
  { ...Gym, minutes: 50 },
  inTown(-780, 600),
  inTown(400, 600),
  { ...Office, minutes: 70 },
];

const CLEOS_WAY: Waypoint[] = [
  { ...Home, minutes: 55 },
  inTown(-400, -215),
  inTown(-400, 0),
  { ...Park, minutes: 15 },
  inTown(-200, 300),
  { ...School, minutes: 105 },
];

/** Reports the fixes of a morning that ends now. They go in one burst, ahead of any new fix. */
async function relive(
  { clock, ports }: PreviewPhone,
  way: Waypoint[],
  details: Partial<RawFix>,
): Promise<void> {
  const fixes = [];
  let ts = 0;
  for (const [index, { minutes, ...at }] of way.entries()) {
    ts += (distanceM(way[index - 1] ?? at, at) / PACE_MPS) * SECOND_MS;
    fixes.push({ ...details, ...at, ts, speedMps: minutes ? 0 : PACE_MPS });
    if (!minutes) continue;
    ts += minutes * MINUTE_MS;
    fixes.push({ ...details, ...at, ts });
  }
  const startTs = clock.now() - ts;
  await Promise.all(fixes.map((fix) => ports.locator.report({ ...fix, ts: startTs + fix.ts })));
}

/** Gives the family a morning of stops, and two places. Their phones must have had no fix yet. */
export async function addDemoMorning(phones: PreviewPhones, circleId: string): Promise<void> {
  const { Ada, Ben, Cleo } = phones;
  await relive(Ada, [{ ...Home, minutes: 190 }], { battery: 86 });
  await relive(Ben, BENS_WAY, { battery: 54, accuracyM: 45 });
  await relive(Cleo, CLEOS_WAY, { battery: 31 });

  const usual = { radiusM: 100, alertArrive: true, alertLeave: true };
  const { places, newId } = Ada.app;
  places.save(circleId, { ...usual, ...Home, id: newId(), name: 'Home', note: 'Feed the cat' });
  places.save(circleId, { ...usual, ...School, id: newId(), name: 'School', note: '' });
  await Ada.app.tasks.settled();
}
