import Armchair from 'lucide-react-native/icons/armchair';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import type { TripSummary } from '../../driving/trip';
import { formatCount, formatSpeed } from '../../words/format';
import { formatKm, formatSpan } from './trip-words';

function detailOf(trip: TripSummary): string {
  const distance = formatKm(trip.distanceKm);
  if (trip.isPassenger) return `${distance} · As a passenger`;

  const figures = `${distance} · Top speed ${formatSpeed(trip.maxSpeedMps)}`;
  const events = [
    trip.hardBrakes > 0 && formatCount(trip.hardBrakes, 'hard brake'),
    trip.phoneUseMin > 0 && `${trip.phoneUseMin} min of phone use`,
  ].filter(Boolean);
  return events.length === 0 ? figures : `${figures}\n${events.join(' · ')}`;
}

export function TripRow({ trip, onPress }: { trip: TripSummary; onPress(): void }): ReactNode {
  const glyph = trip.isPassenger ? Armchair : CarFront;
  return <Row glyph={glyph} title={formatSpan(trip)} detail={detailOf(trip)} onPress={onPress} />;
}
