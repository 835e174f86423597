import type { LatLon } from '@homeport/shared';
import { useCallback } from 'react';
import { useAnswer } from './use-answer';
import { useApp } from './use-app';

/** The address of a spot, once it is known. While a spot moves, its last address stays on show. */
export function useLabel(at: LatLon | undefined): string | undefined {
  const { gazetteer } = useApp();
  const { lat, lon } = at ?? {};
  const question = useCallback(
    async () =>
      lat === undefined || lon === undefined ? undefined : gazetteer.labelOf({ lat, lon }),
    [gazetteer, lat, lon],
  );
  const { value } = useAnswer(question);
  return at && value;
}
