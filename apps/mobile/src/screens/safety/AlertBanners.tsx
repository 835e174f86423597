import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ALERT_GLYPHS } from '../../components/AlertBadge';
import { Banner } from '../../components/Banner';
import { useAlerts } from '../../hooks/use-alerts';
import { useApp } from '../../hooks/use-app';
import { deliveryOf, isOpen, type Alert } from '../../safety/alert';
import { alertHeadline, DELIVERY_WORDS } from '../../safety/alert-words';

/** One for each open alert, whichever circles it is in. */
export function AlertBanners(): ReactNode {
  const open = useAlerts().filter(isOpen);
  return open
    .filter((alert) => alert === open.find(({ id }) => id === alert.id))
    .map((alert) => <AlertBanner key={alert.id} alert={alert} />);
}

function AlertBanner({ alert }: { alert: Alert }): ReactNode {
  const { circles, notices, outbox } = useApp();
  const { circleId, id } = alert;
  const circle = useStore(circles.store, () => circles.find(circleId));
  const delivery = useStore(outbox.store, ({ items }) => deliveryOf([alert], items));
  if (!circle) return null;

  const headline = `${alertHeadline(alert, circle)}.`;
  const isUnsent = alert.isMine && delivery !== 'sent';
  return (
    <Banner
      tone="alarm"
      glyph={ALERT_GLYPHS[alert.kind]}
      message={isUnsent ? `${headline} ${DELIVERY_WORDS[delivery]}` : headline}
      action={{ label: 'View', onPress: () => notices.goTo({ screen: 'Alert', circleId, id }) }}
    />
  );
}
