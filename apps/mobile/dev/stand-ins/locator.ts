import type { Clock } from '@homeport/shared';
import type { Locator, RawFix, Region, TrackingMode } from '../../src/ports/locator';

type Reading = Pick<RawFix, 'lat' | 'lon'> & Partial<RawFix>;

export interface StandInLocator extends Locator {
  mode: TrackingMode;
  regions: Region[];
  /** What the GPS would say if asked. With nothing, it has no signal. */
  reading?: Reading;
  /** Sets the reading and, unless tracking is off, delivers it to the app. */
  report(reading: Reading): Promise<void>;
  wake(): Promise<void>;
}

export function createStandInLocator(clock: Clock): StandInLocator {
  let hearFix: ((fix: RawFix) => Promise<void>) | undefined;
  let hearWake: (() => Promise<void>) | undefined;

  function fixOf(reading: Reading): RawFix {
    return { ts: clock.now(), accuracyM: 10, speedMps: 0, battery: 80, ...reading };
  }

  const locator: StandInLocator = {
    mode: 'off',
    regions: [],
    async setMode(mode) {
      locator.mode = mode;
    },
    async watchRegions(regions) {
      locator.regions = regions;
    },
    async currentFix() {
      // A fix takes a moment, so that no two have the same time.
      await new Promise<void>((resolve) => clock.after(2, resolve));
      return locator.reading && fixOf(locator.reading);
    },
    onFix: (listener) => (hearFix = listener),
    onWake: (listener) => (hearWake = listener),
    async report(reading) {
      const { ts, ...undated } = reading;
      locator.reading = undated;
      if (locator.mode !== 'off') await hearFix?.(fixOf(reading));
    },
    wake: async () => hearWake?.(),
  };
  return locator;
}
