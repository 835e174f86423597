import { useStore } from 'zustand';
import { isOpen, type Alert } from '../safety/alert';
import { useApp } from './use-app';

/** In every circle, newest first. */
export function useAlerts(): Alert[] {
  return useStore(useApp().safety.alerts.list.store).alerts;
}

export function useOpenAlerts(): Alert[] {
  return useAlerts().filter(isOpen);
}

export function useOpenAlertOf(memberId: string): Alert | undefined {
  return useOpenAlerts().find((alert) => alert.memberId === memberId);
}
