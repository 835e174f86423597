import { distanceM, type LatLon } from '@homeport/shared';
import { useCallback } from 'react';
import { useAnswer } from './use-answer';
import { useApp } from './use-app';

const STILL_TRUE_WITHIN_M = 150;

/** A spot's address. While a moving spot's is looked up, the one before stays if it is close by. */
export function useLabel(at: LatLon | undefined): string | undefined {
  const { gazetteer } = useApp();
  const { lat, lon } = at ?? {};
  const question = useCallback(async () => {
    if (lat === undefined || lon === undefined) return undefined;
    return { lat, lon, label: await gazetteer.labelOf({ lat, lon }) };
  }, [gazetteer, lat, lon]);
  const { value: found } = useAnswer(question);
  return at && found && distanceM(found, at) <= STILL_TRUE_WITHIN_M ? found.label : undefined;
}
