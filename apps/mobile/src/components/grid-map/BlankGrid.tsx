import { useContext, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/palette-context';
import { CameraContext, project } from './camera';
import { Layer } from './Layer';

const CELL = 48;

function linesAcross(length: number, through: number): number[] {
  return Array.from(
    { length: Math.ceil(length / CELL) + 2 },
    (_, i) => (through % CELL) + i * CELL,
  );
}

export function BlankGrid(): ReactNode {
  const camera = useContext(CameraContext);
  const { centre, width, height } = camera;
  // Tied to a fixed spot on the ground, so that the grid moves with a drag.
  const origin = project(camera, { lat: Math.round(centre.lat), lon: Math.round(centre.lon) });
  const columns = linesAcross(width, origin.x).map((x) => `M${x} 0V${height}`);
  const rows = linesAcross(height, origin.y).map((y) => `M0 ${y}H${width}`);
  return (
    <Layer>
      <Path d={[...columns, ...rows].join('')} stroke={usePalette().divider} />
    </Layer>
  );
}
