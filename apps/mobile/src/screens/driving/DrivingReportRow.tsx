import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { reportAccess } from '../../driving/report-access';
import { totalsOf, weekOf } from '../../driving/weekly-report';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { CLOSED_TITLES } from './ClosedReport';
import { weekLine } from './trip-words';
import { useTrips } from './use-trips';

interface DrivingReportRowProps {
  memberId: string;
  onPress(): void;
}

export function DrivingReportRow({ memberId, onPress }: DrivingReportRowProps): ReactNode {
  const now = useNow();
  const access = reportAccess(useCircle(), memberId, now);
  const trips = useTrips(memberId, weekOf(now));
  const detail = access === 'open' ? weekLine(totalsOf(trips)) : CLOSED_TITLES[access];
  return <Row glyph={CarFront} title="Driving report" detail={detail} onPress={onPress} />;
}
