import { LAKE, PARKS, STREETS } from '@homeport/api/dev/sample-town';
import { useContext, type ReactNode } from 'react';
import { Polygon, Polyline, Rect, Text } from 'react-native-svg';
import { CameraContext, project, toSvgPoints } from '../../../src/components/grid-map/camera';
import { GRID_MAP } from '../../../src/components/grid-map/grid-map';
import { GridSurface } from '../../../src/components/grid-map/GridSurface';
import { Layer } from '../../../src/components/grid-map/Layer';
import type { MapKit, MapStyleRule, MapSurfaceProps } from '../../../src/ports/views/map-kit';
import { FONT } from '../../../src/theme/tokens';

const STREET_WIDTH_M = 24;
const LABELS_UP_TO_M_PER_POINT = 6;

function Town({ styleRules }: { styleRules: MapStyleRule[] }): ReactNode {
  const camera = useContext(CameraContext);
  const streetWidth = Math.max(2, STREET_WIDTH_M / camera.metresPerPoint);

  function colorOf(featureType: string | undefined, elementType = 'geometry'): string {
    const rule = styleRules.find(
      (it) => it.featureType === featureType && it.elementType === elementType,
    );
    return String(rule?.stylers[0]?.color);
  }

  return (
    <Layer>
      <Rect width={camera.width} height={camera.height} fill={colorOf(undefined)} />
      <Polygon points={toSvgPoints(camera, LAKE)} fill={colorOf('water')} />
      {PARKS.map((park, index) => (
        <Polygon key={index} points={toSvgPoints(camera, park)} fill={colorOf('poi.park')} />
      ))}
      {Object.entries(STREETS).map(([name, corners]) => (
        <Polyline
          key={name}
          points={toSvgPoints(camera, corners)}
          fill="none"
          stroke={colorOf('road')}
          strokeWidth={streetWidth}
          strokeLinecap="round"
        />
      ))}
      {camera.metresPerPoint <= LABELS_UP_TO_M_PER_POINT &&
        Object.keys(STREETS).map((name) => (
          <StreetName key={name} name={name} color={colorOf(undefined, 'labels.text.fill')} />
        ))}
    </Layer>
  );
}

function StreetName({ name, color }: { name: string; color: string }): ReactNode {
  const camera = useContext(CameraContext);
  const [from, to] = (STREETS[name] ?? []).map((corner) => project(camera, corner));
  if (!from || !to || Math.abs(to.x - from.x) < Math.abs(to.y - from.y)) return null;
  return (
    <Text
      x={to.x - 480 / camera.metresPerPoint}
      y={to.y + 3}
      fill={color}
      fontFamily={FONT.regular}
      fontSize={10}
      textAnchor="middle"
    >
      {name}
    </Text>
  );
}

function Surface(props: MapSurfaceProps): ReactNode {
  return <GridSurface {...props} ground={<Town styleRules={props.styleRules} />} />;
}

/** Stands in for Google's map. It draws the made-up town in the colours of the style JSON. */
export const TOWN_MAP: MapKit = { ...GRID_MAP, Surface };
