import { createNanoEvents } from 'nanoevents';
import type { Compass } from '../../src/ports/compass';

export interface StandInCompass extends Compass {
  /** With nothing, the compass has no reading. */
  turnTo(magneticDeg: number | undefined): void;
}

export function createStandInCompass(): StandInCompass {
  const events = createNanoEvents<{ turn(magneticDeg: number | undefined): void }>();
  let reading: number | undefined = 0;

  return {
    watch(listener) {
      listener(reading);
      return events.on('turn', listener);
    },
    turnTo(magneticDeg) {
      reading = magneticDeg;
      events.emit('turn', magneticDeg);
    },
  };
}
