import type { LatLon } from '@homeport/shared';
import type { ReactNode } from 'react';
import { useViews } from '../../hooks/use-app';
import { usePalette } from '../../theme/palette-context';
import { SPOT_SIDE, SpotTag } from './SpotTag';

const MIDDLE = { x: SPOT_SIDE / 2, y: SPOT_SIDE / 2 };

interface SpotMarkerProps {
  at: LatLon;
  /** A number or an initial. */
  sign: string;
  /** For screen readers. */
  label: string;
}

export function SpotMarker({ at, sign, label }: SpotMarkerProps): ReactNode {
  const { Marker } = useViews().map;
  const drawingKey = `${sign} ${usePalette().action}`;
  return (
    <Marker
      at={at}
      width={SPOT_SIDE}
      height={SPOT_SIDE}
      anchor={MIDDLE}
      label={label}
      drawingKey={drawingKey}
    >
      <SpotTag sign={sign} />
    </Marker>
  );
}
