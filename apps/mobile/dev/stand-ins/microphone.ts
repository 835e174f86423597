import { repeat, type Cancel, type Clock } from '@homeport/shared';
import type { Files } from '../../src/ports/files';
import type { Microphone } from '../../src/ports/microphone';
import { loudnessAt, sampleSound } from '../samples/sound';

const LEVEL_INTERVAL_MS = 100;

export interface StandInMicrophone extends Microphone {
  /** How the person answers the system's prompt. */
  willAllow: boolean;
  isOn(): boolean;
}

/** It hears the sample tune, for as long as it is on. */
export function createStandInMicrophone(clock: Clock, files: Files): StandInMicrophone {
  let take: { fileName: string; startTs: number; stopLevels: Cancel } | undefined;

  const microphone: StandInMicrophone = {
    willAllow: true,
    isOn: () => take !== undefined,

    async start(fileName, onLevel) {
      if (!microphone.willAllow) return 'refused';
      const startTs = clock.now();
      const hear = (): void => onLevel(loudnessAt(clock.now() - startTs));
      take = { fileName, startTs, stopLevels: repeat(clock, LEVEL_INTERVAL_MS, hear) };
      await files.write(fileName, sampleSound(0));
      return 'recording';
    },

    async stop() {
      if (!take) return;
      const { fileName, startTs, stopLevels } = take;
      take = undefined;
      stopLevels();
      await files.write(fileName, sampleSound(clock.now() - startTs));
    },
  };
  return microphone;
}
