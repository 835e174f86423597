import { createNanoEvents } from 'nanoevents';
import type { Core } from '../core/create-core';
import type { Fix } from '../location/fix-filter';
import type { Accelerometer } from '../ports/accelerometer';
import { impactOf, judgeImpact, type Impact } from './crash-rule';
import { endDueTs, isOver, nextDrive, type Drive } from './drive-rule';
import { listenForSpikes, type Spike } from './spikes';

export interface Crash {
  /** The moment of the impact. */
  ts: number;
  /** Where the car came to rest. It may be from a pause. */
  fix: Fix;
}

/** Notices drives and crashes, during a pause too. */
export interface Driving {
  onCrash(listener: (crash: Crash) => void): void;
}

export function createDriving(core: Core & { ports: { accelerometer: Accelerometer } }): Driving {
  const { ports, stores, events, deadlines, tracker } = core;
  const store = stores.saved<{ drive?: Drive; impact?: Impact }>('drive', {});
  const crashes = createNanoEvents<{ crash(crash: Crash): void }>();
  const ending = deadlines.define('drive-ends', () => keep(undefined));

  function keep(drive: Drive | undefined): void {
    store.setState({ drive });
    if (drive) ending.set(endDueTs(drive));
    const isDriving = drive?.detectedTs !== undefined;
    if (isDriving === tracker.store.getState().isDriving) return;
    tracker.setDriving(isDriving);
    listen();
  }

  function listen(): void {
    if (tracker.store.getState().isDriving) ports.accelerometer.start(listenForSpikes(takeSpike));
    else ports.accelerometer.stop();
  }

  function takeSpike(spike: Spike): void {
    const { drive } = store.getState();
    store.setState({ impact: drive && impactOf(spike, drive.last) });
  }

  events.on('started', listen);
  events.on('fix', (fix) => {
    const { drive, impact } = store.getState();
    keep(nextDrive(drive && !isOver(drive, fix.ts) ? drive : undefined, fix));
    if (!impact) return;
    const verdict = judgeImpact(impact, fix);
    store.setState({ impact: verdict.impact });
    if (verdict.isCrash) crashes.emit('crash', { ts: impact.ts, fix });
  });

  return { onCrash: (listener) => crashes.on('crash', listener) };
}
