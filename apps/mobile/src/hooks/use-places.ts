import { useStore } from 'zustand';
import type { Place } from '../places/place';
import { useApp } from './use-app';
import { useCircle } from './use-circle';

export function usePlaces(): Place[] {
  return useStore(useApp().places.storeOf(useCircle().id), ({ places }) => places);
}
