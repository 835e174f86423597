import { createNanoEvents } from 'nanoevents';
import type { Core } from '../core/create-core';
import type { Fix } from '../location/fix-filter';
import { addSpike, isSilentCrash, judgeImpact, stopDueTs, type Impact } from './crash-rule';
import type { Drives } from './drives';
import { listenForSpikes } from './spikes';

interface Crash {
  /** The moment of the impact. */
  ts: number;
  /** Where the car came to rest or was last seen. It may be from a pause. */
  fix: Fix;
}

export interface Crashes {
  onCrash(listener: (crash: Crash) => void): void;
}

/** Runs the accelerometer for as long as the phone is driving. */
export function watchForCrashes(core: Core, drives: Drives): Crashes {
  const { ports, clock, stores, events, deadlines, tracker } = core;
  const store = stores.saved<{ impact?: Impact }>('impact', {});
  const crashes = createNanoEvents<{ crash(crash: Crash): void }>();
  const stopDue = deadlines.define('impact-stop-due', closeImpact);

  function switchAccelerometer(): void {
    if (tracker.store.getState().isDriving) ports.accelerometer.start(listenForSpikes(takeSpike));
    else ports.accelerometer.stop();
  }

  function takeSpike(isAfterFall: boolean): void {
    const spike = { ts: clock.now() - drives.lagMs(), isAfterFall };
    const last = drives.lastFix();
    const impact = last && addSpike(store.getState().impact, spike, last);
    if (!impact) return;
    store.setState({ impact });
    stopDue.set(stopDueTs(impact) + drives.lagMs());
  }

  function takeFix(fix: Fix): void {
    const { impact } = store.getState();
    if (!impact) return;
    const verdict = judgeImpact(impact, fix);
    store.setState({ impact: verdict.impact });
    if (verdict.isCrash) crashes.emit('crash', { ts: impact.ts, fix });
  }

  async function closeImpact(): Promise<void> {
    const { impact } = store.getState();
    if (!impact) return;
    // A fix settles it, if the phone can still get one.
    await tracker.locate();
    if (store.getState().impact !== impact) return;
    store.setState({ impact: undefined });
    if (isSilentCrash(impact, clock.now())) {
      crashes.emit('crash', { ts: impact.ts, fix: impact.last });
    }
  }

  events.on('fix', takeFix);
  events.on('started', switchAccelerometer);
  tracker.store.subscribe((state, before) => {
    if (state.isDriving !== before.isDriving) switchAccelerometer();
  });

  return { onCrash: (listener) => crashes.on('crash', listener) };
}
