import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { useLabel } from '../../hooks/use-label';
import { useNow } from '../../hooks/use-now';
import type { AlertLocation } from '../../safety/alert-record';
import { coordinatesOf, locationLine } from '../../safety/alert-words';

interface AlertLocationRowProps {
  location: AlertLocation | undefined;
  battery: number | null;
}

/** Gives the coordinates too, for reading out to a dispatcher. */
export function AlertLocationRow({ location, battery }: AlertLocationRowProps): ReactNode {
  const address = useLabel(location);
  const now = useNow();

  if (!location) {
    return (
      <Row
        glyph={MapPinOff}
        title="Location unknown"
        detail="It shows here as soon as their phone sends one."
      />
    );
  }

  const coordinates = coordinatesOf(location);
  const facts = locationLine(location, now) + (battery === null ? '' : ` · Battery ${battery}%`);
  return (
    <Row
      glyph={MapPin}
      title={address ?? coordinates}
      detail={address ? `${facts}\n${coordinates}` : facts}
    />
  );
}
