import { DAY_MS } from '@homeport/shared';
import type { ReactNode } from 'react';
import { ALERT_GLYPHS } from '../../components/AlertBadge';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { useAlerts } from '../../hooks/use-alerts';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { alertHeadline, alertStory } from '../../safety/alert-words';

const SHOWN_FOR_MS = 3 * DAY_MS;

export function PastAlertRows(): ReactNode {
  const circle = useCircle();
  const now = useNow();
  const past = useAlerts().filter(
    ({ circleId, end }) => circleId === circle.id && end && now - end.ts < SHOWN_FOR_MS,
  );
  if (past.length === 0) return null;

  return (
    <>
      <SectionLabel>Recent alerts</SectionLabel>
      {past.map((alert) => (
        <Row
          key={alert.id}
          glyph={ALERT_GLYPHS[alert.kind]}
          title={alertHeadline(alert, circle)}
          detail={alertStory(alert, now)}
        />
      ))}
    </>
  );
}
