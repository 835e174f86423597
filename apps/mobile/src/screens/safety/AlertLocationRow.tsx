import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, type ReactNode } from 'react';
import { Row } from '../../components/Row';
import { useAnswer } from '../../hooks/use-answer';
import { useApp } from '../../hooks/use-app';
import { useNow } from '../../hooks/use-now';
import type { AlertLocation } from '../../safety/alert-record';
import { locationLine } from '../../safety/alert-words';

interface AlertLocationRowProps {
  location: AlertLocation | undefined;
  battery: number | null;
}

/** Gives the coordinates too, for reading out to a dispatcher. */
export function AlertLocationRow({ location, battery }: AlertLocationRowProps): ReactNode {
  const { gazetteer } = useApp();
  const now = useNow();
  const { value: address } = useAnswer(
    useCallback(async () => location && gazetteer.labelOf(location), [gazetteer, location]),
  );

  if (!location) {
    return (
      <Row
        glyph={MapPinOff}
        title="Location unknown"
        detail="It shows here as soon as their phone sends one."
      />
    );
  }

  const coordinates = `${location.lat.toFixed(5)}, ${location.lon.toFixed(5)}`;
  const facts = locationLine(location, now) + (battery === null ? '' : ` · Battery ${battery}%`);
  return (
    <Row
      glyph={MapPin}
      title={address ?? coordinates}
      detail={address ? `${facts}\n${coordinates}` : facts}
    />
  );
}
