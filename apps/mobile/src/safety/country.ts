import { distanceM, type LatLon } from '@homeport/shared';
import { iso1A2Code } from '@rapideditor/country-coder';
import type { Core } from '../core/create-core';

const REMEMBER_EVERY_M = 2000;

/** Nothing at sea. By territory, or Hong Kong would get China's numbers. */
export function countryAt({ lat, lon }: LatLon): string | undefined {
  return iso1A2Code([lon, lat], { level: 'territory' }) ?? undefined;
}

/** Gives a function that finds the phone's country with no network. At sea it is the last one. */
export function followCountry({ stores, events, tracker }: Core): () => string | undefined {
  const last = stores.saved<{ code?: string; checkedAt?: LatLon }>('country', {});

  // Not at every fix, so that a phone woken where it was has no borders to load.
  events.on('fix', ({ lat, lon }) => {
    const { code, checkedAt } = last.getState();
    if (checkedAt && distanceM(checkedAt, { lat, lon }) < REMEMBER_EVERY_M) return;
    last.setState({ code: countryAt({ lat, lon }) ?? code, checkedAt: { lat, lon } });
  });

  return () => {
    const fix = tracker.lastFix();
    return (fix && countryAt(fix)) ?? last.getState().code;
  };
}
