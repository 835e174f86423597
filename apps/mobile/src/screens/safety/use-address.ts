import { distanceM, type LatLon } from '@homeport/shared';
import { useCallback } from 'react';
import { useAnswer } from '../../hooks/use-answer';
import { useApp } from '../../hooks/use-app';

const STILL_TRUE_WITHIN_M = 150;

/** While a moving spot's address is looked up, the one before stays only if it is close by. */
export function useAddress(spot: LatLon | undefined): string | undefined {
  const { gazetteer } = useApp();
  const { value: found } = useAnswer(
    useCallback(
      async () => spot && { spot, address: await gazetteer.labelOf(spot) },
      [gazetteer, spot],
    ),
  );
  if (!spot || !found) return undefined;
  return distanceM(found.spot, spot) <= STILL_TRUE_WITHIN_M ? found.address : undefined;
}
