import CarFront from 'lucide-react-native/icons/car-front';
import { Fragment, useState, type ReactNode } from 'react';
import { nameOf } from '../../circles/circle';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { reportAccess } from '../../driving/report-access';
import { daysOf, totalsOf, weekOf, type Week } from '../../driving/weekly-report';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { formatCount, formatDuration } from '../../words/format';
import { ClosedReport } from './ClosedReport';
import { Figures } from './Figures';
import { formatDate } from './trip-words';
import { TripRow } from './TripRow';
import { useTrips } from './use-trips';
import { WeekChart } from './WeekChart';
import { WeekStepper } from './WeekStepper';

interface DrivingReportScreenProps {
  memberId: string;
  onBack(): void;
  onTrip(tripId: string): void;
  onSubscription(): void;
}

export function DrivingReportScreen(props: DrivingReportScreenProps): ReactNode {
  const { memberId, onBack, onSubscription } = props;
  const circle = useCircle();
  const now = useNow();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const access = reportAccess(circle, memberId, now);

  return (
    <Screen title="Driving report" status={nameOf(circle, memberId)} onBack={onBack}>
      {access === 'open' ? (
        <>
          <WeekStepper weeksAgo={weeksAgo} onChange={setWeeksAgo} />
          <WeekReport {...props} week={weekOf(now, weeksAgo)} />
        </>
      ) : (
        <ClosedReport reason={access} memberId={memberId} onSubscription={onSubscription} />
      )}
    </Screen>
  );
}

function WeekReport(props: DrivingReportScreenProps & { week: Week }): ReactNode {
  const { memberId, week, onTrip } = props;
  const trips = useTrips(memberId, week);
  if (trips.length === 0) {
    const body = 'Each drive shows here by itself, a few minutes after it ends.';
    return <EmptyState glyph={CarFront} title="No drives" body={body} />;
  }

  const totals = totalsOf(trips);
  const days = daysOf(week, trips);
  const caption = `${formatCount(totals.drives, 'drive')} · ${formatDuration(totals.drivingMs)}`;
  const newestFirst = days.filter((day) => day.trips.length > 0).reverse();
  return (
    <>
      {totals.drives > 0 && (
        <Figures of={totals} caption={caption}>
          <WeekChart days={days} />
        </Figures>
      )}
      {newestFirst.map((day) => (
        <Fragment key={day.ts}>
          <SectionLabel>{formatDate(day.ts, 'long')}</SectionLabel>
          {day.trips.map((trip) => (
            <TripRow key={trip.id} trip={trip} onPress={() => onTrip(trip.id)} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
