import { createSound } from 'react-native-nitro-sound';
import type { Speaker } from '../ports/speaker';
import { pathOf } from './files';

const PROGRESS_INTERVAL_S = 0.1;

export function createSpeaker(): Speaker {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);

  return {
    async play(fileName, onProgress, onEnd) {
      sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
      sound.addPlaybackEndListener(onEnd);
      await sound.startPlayer(await pathOf(fileName));
    },
    async pause() {
      await sound.pausePlayer();
    },
    async resume() {
      await sound.resumePlayer();
    },
    async stop() {
      await sound.stopPlayer();
    },
  };
}
