import { createNanoEvents } from 'nanoevents';
import type { Lifecycle, Visibility } from '../../src/ports/lifecycle';

export interface StandInLifecycle extends Lifecycle {
  setVisibility(visibility: Visibility): void;
  openLink(url: string): void;
  isKeptRunning(): boolean;
  isOverLock(): boolean;
}

export function createStandInLifecycle(): StandInLifecycle {
  const events = createNanoEvents<{ change(to: Visibility): void; link(url: string): void }>();
  let visibility: Visibility = 'active';
  let isOverLock = false;
  let isKeptRunning = false;

  return {
    visibility: () => visibility,
    onChange: (listener) => events.on('change', listener),
    onLink: (listener) => events.on('link', listener),
    keepRunning: (isWanted) => (isKeptRunning = isWanted),
    isKeptRunning: () => isKeptRunning,
    showOverLock: (isShown) => (isOverLock = isShown),
    isOverLock: () => isOverLock,
    setVisibility(next) {
      visibility = next;
      events.emit('change', next);
    },
    openLink: (url) => events.emit('link', url),
  };
}
