import type { ReactNode } from 'react';
import { useViews } from '../../hooks/use-app';
import { usePlaces } from '../../hooks/use-places';
import type { Place } from '../../places/place';
import { usePalette } from '../../theme/palette-context';
import { initialOf } from '../../words/initial';
import { SpotMarker } from './SpotMarker';

export function PlaceDisc({
  place,
}: {
  place: Pick<Place, 'name' | 'lat' | 'lon' | 'radiusM'>;
}): ReactNode {
  const { Disc } = useViews().map;
  return (
    <>
      <Disc centre={place} radiusM={place.radiusM} color={usePalette().action} />
      <SpotMarker at={place} sign={initialOf(place.name)} label={`${place.name} on the map`} />
    </>
  );
}

export function PlaceDiscs(): ReactNode {
  return usePlaces().map((place) => <PlaceDisc key={place.id} place={place} />);
}
