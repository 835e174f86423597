import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { emergencyNumbersOf, type EmergencyNumbers } from '../../safety/emergency-numbers';

/** For where this phone is, which is the only place whose numbers it can dial. */
export function useEmergencyNumbers(): EmergencyNumbers {
  const { tracker, safety } = useApp();
  return emergencyNumbersOf(useStore(tracker.store, safety.countryCode));
}
