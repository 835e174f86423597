import CarFront from 'lucide-react-native/icons/car-front';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pause from 'lucide-react-native/icons/pause';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { nameOf } from '../../circles/circle';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { ReportAccess } from '../../driving/report-access';
import { useCircle } from '../../hooks/use-circle';

type Reason = Exclude<ReportAccess, 'open'>;

export const CLOSED_TITLES: Record<Reason, string> = {
  needsSubscription: 'Part of the subscription',
  payerOnly: 'Not shown to you',
  paused: 'Hidden while paused',
  gone: 'No longer here',
};

interface ClosedReportProps {
  reason: Reason;
  memberId: string;
  onSubscription(): void;
}

export function ClosedReport({ reason, memberId, onSubscription }: ClosedReportProps): ReactNode {
  const name = nameOf(useCircle(), memberId);
  const title = CLOSED_TITLES[reason];
  switch (reason) {
    case 'needsSubscription':
      return (
        <EmptyState
          glyph={CarFront}
          title={title}
          body="See each week's drives, with their routes, top speeds, hard brakes and phone use. Crash detection is always free."
        >
          <Button label="See subscription" onPress={onSubscription} />
        </EmptyState>
      );
    case 'payerOnly': {
      const body = 'A report is shown only to its driver, and to whoever pays for the circle.';
      return <EmptyState glyph={EyeOff} title={title} body={body} />;
    }
    case 'paused': {
      const body = `The report comes back when ${name} resumes sharing.`;
      return <EmptyState glyph={Pause} title={title} body={body} />;
    }
    case 'gone':
      return <EmptyState glyph={UserX} title={title} body={`${name} has left the circle.`} />;
  }
}
