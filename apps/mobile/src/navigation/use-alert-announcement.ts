import { useIsCovered } from '../components/Cover';
import { useOpenAlerts } from '../hooks/use-alerts';
import { useAnnouncement } from '../hooks/use-announcement';
import { useApp } from '../hooks/use-app';
import { alertHeadline } from '../safety/alert-words';

/** Has a screen reader speak someone's alert on whichever screen is open, but not over the lock. */
export function useAlertAnnouncement(): void {
  const { circles } = useApp();
  const alert = useOpenAlerts().find(({ isMine }) => !isMine);
  const circle = alert && circles.find(alert.circleId);
  const isCovered = useIsCovered();
  useAnnouncement(alert && circle && !isCovered ? alertHeadline(alert, circle) : undefined);
}
