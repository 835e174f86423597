import { inTown, SPOTS } from '@homeport/api/dev/sample-town';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@homeport/shared';
import { addToLog, startLog, tripFrom } from '../../src/driving/trip-log';
import type { Fix } from '../../src/location/fix-filter';
import type { PreviewPhone } from './preview-phone';
import { driveAlong, TOWN_TOUR } from './town-drive';
import { travel } from './travel';

const CRUISING_MPS = 18;
const OUT_OF_TOWN = inTown(-50_000, 0);
const PARKED_FOR_MS = 4 * MINUTE_MS;
const SAMPLE_HOURS_AGO = [1, 7.3, 25.6, 49.1, 55.4, 74.8, 122.2, 150.5, 171.9, 220.7];

/** Sets the phone's clock back and races it to the present, so that nobody waits two minutes. */
export function startDriving({ ports, clock }: PreviewPhone): void {
  const readings = driveAlong(ports.locator.reading ?? SPOTS.Home, TOWN_TOUR, CRUISING_MPS);
  clock.jump(-readings.length * SECOND_MS);
  for (const reading of readings) {
    clock.jump(SECOND_MS);
    void ports.locator.report({ ...ports.locator.reading, ...reading });
  }
  travel(ports, OUT_OF_TOWN, CRUISING_MPS);
}

function standStill({ ports }: PreviewPhone): void {
  travel(ports, ports.locator.reading ?? SPOTS.Home, 0);
}

/** Skips the wait that ends a drive, and puts the clock right again. */
export function park(phone: PreviewPhone): void {
  standStill(phone);
  phone.clock.jump(PARKED_FOR_MS);
  phone.clock.jump(-PARKED_FOR_MS);
}

export function crash(phone: PreviewPhone): void {
  if (!phone.app.tracker.store.getState().isDriving || !phone.ports.locator.reading?.speedMps) {
    startDriving(phone);
  }
  phone.ports.accelerometer.feel(1, 9, 1);
  standStill(phone);
}

export function dropPhone({ ports }: PreviewPhone): void {
  ports.accelerometer.feel(...Array<number>(40).fill(0), 15, 1);
}

/** Ten trips over the last ten days, for the driving report. */
export function addSampleTrips({ app, clock }: PreviewPhone): void {
  SAMPLE_HOURS_AGO.forEach((hoursAgo, index) => {
    const [first, ...rest] = sampleFixes(clock.now() - Math.round(hoursAgo * HOUR_MS), index);
    if (!first) return;
    const trip = tripFrom(rest.reduce(addToLog, startLog(first)), index % 4 ? 0 : MINUTE_MS);
    for (const circle of app.circles.all()) app.driving.trips.share(circle.id, trip);
  });
}

function sampleFixes(startTs: number, index: number): Fix[] {
  const corners = TOWN_TOUR.slice(0, TOWN_TOUR.length - (index % 4));
  const brakingSecond = index % 3 === 0 ? 70 : undefined;
  return driveAlong(SPOTS.Home, corners, 14 + index).map((reading, second) => ({
    ...reading,
    speedMps: second === brakingSecond ? reading.speedMps / 2 : reading.speedMps,
    ts: startTs + second * SECOND_MS,
    accuracyM: 5,
    battery: null,
  }));
}
