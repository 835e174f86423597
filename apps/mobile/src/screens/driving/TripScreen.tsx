import Armchair from 'lucide-react-native/icons/armchair';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { nameOf } from '../../circles/circle';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { Glyph } from '../../components/Icon';
import { Inset } from '../../components/Inset';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { fromWaypoint, type Waypoint } from '../../driving/route';
import type { KeptTrip } from '../../driving/trip-shelf';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useLabel } from '../../hooks/use-label';
import { formatClock, formatDuration } from '../../words/format';
import { Figures } from './Figures';
import { RouteMap } from './RouteMap';
import { formatDate } from './trip-words';
import { useTrip } from './use-trips';

export function TripScreen({ tripId, onBack }: { tripId: string; onBack(): void }): ReactNode {
  const circle = useCircle();
  const trip = useTrip(tripId);
  if (!trip) {
    return (
      <Screen title="Trip" onBack={onBack}>
        <EmptyState glyph={RouteOff} title="Not available" body="This trip is no longer shown.">
          <Button label="Back to the report" variant="outline" onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }

  const { memberId, startTs, endTs, route, brakeSpots } = trip;
  const [start, end] = [route[0], route.at(-1)];
  return (
    <Screen title={formatDate(startTs, 'long')} status={nameOf(circle, memberId)} onBack={onBack}>
      <RouteMap key={tripId} route={route} brakeSpots={brakeSpots} />
      <Figures of={trip} caption={formatDuration(endTs - startTs)} />
      {start && <EndRow glyph={CircleDot} at={start} when={`Started ${formatClock(startTs)}`} />}
      {end && <EndRow glyph={Flag} at={end} when={`Ended ${formatClock(endTs)}`} />}
      <PassengerRow trip={trip} />
      <Inset>
        <Text variant="detail" tone="secondary">
          Phone use is the time that the phone was unlocked while moving, so it includes following
          directions on its screen.
        </Text>
      </Inset>
    </Screen>
  );
}

function EndRow({ glyph, at, when }: { glyph: Glyph; at: Waypoint; when: string }): ReactNode {
  const spot = fromWaypoint(at);
  const address = useLabel(spot);
  const name = useApp().places.placeAt(useCircle().id, spot)?.name ?? address;
  return <Row glyph={glyph} title={name ?? when} detail={name && when} />;
}

function PassengerRow({ trip }: { trip: KeptTrip }): ReactNode {
  const { trips } = useApp().driving;
  const circle = useCircle();
  if (trip.memberId === circle.myId) {
    return (
      <SwitchRow
        glyph={Armchair}
        title="I was a passenger"
        detail="The trip stays listed, but out of the week's figures."
        isOn={trip.isPassenger}
        onChange={(isPassenger) => trips.markPassenger(circle.id, trip.id, isPassenger)}
      />
    );
  }
  if (!trip.isPassenger) return null;
  return (
    <Row
      glyph={Armchair}
      title={`${nameOf(circle, trip.memberId)} was a passenger`}
      detail="They marked this trip, so it isn't in the week's figures."
    />
  );
}
