import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { isOpen, type Alert } from '../../safety/alert';

/** In every circle, newest first. */
export function useAlerts(): Alert[] {
  return useStore(useApp().safety.alerts.list.store).alerts;
}

export function useOpenAlertOf(memberId: string): Alert | undefined {
  return useAlerts().find((alert) => alert.memberId === memberId && isOpen(alert));
}
