import { repeat, type Cancel, type Clock } from '@homeport/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Files } from '../../src/ports/files';
import type { Speaker } from '../../src/ports/speaker';
import { durationMsOf } from '../samples/sound';

const PROGRESS_INTERVAL_MS = 100;

interface Output {
  sound?: Uint8Array;
  isPlaying: boolean;
}

export interface StandInSpeaker extends Speaker {
  output: StoreApi<Output>;
}

/** It keeps time as a player would. The preview makes its output heard. */
export function createStandInSpeaker(clock: Clock, files: Files): StandInSpeaker {
  const output = createStore<Output>(() => ({ isPlaying: false }));
  let positionMs = 0;
  let report: (() => void) | undefined;
  let stopTicking: Cancel | undefined;

  async function resume(): Promise<void> {
    const startTs = clock.now() - positionMs;
    output.setState({ isPlaying: true });
    stopTicking = repeat(clock, PROGRESS_INTERVAL_MS, () => {
      positionMs = clock.now() - startTs;
      report?.();
    });
  }

  async function pause(): Promise<void> {
    stopTicking?.();
    output.setState({ isPlaying: false });
  }

  return {
    output,
    pause,
    resume,

    async play(fileName, onProgress, onEnd) {
      const sound = await files.read(fileName);
      if (!sound) throw new Error(`There is no file ${fileName}`);
      positionMs = 0;
      report = () => (positionMs < durationMsOf(sound) ? onProgress(positionMs) : onEnd());
      output.setState({ sound });
      await resume();
    },

    async stop() {
      await pause();
      output.setState({ sound: undefined });
    },
  };
}
