import { PermissionsAndroid, Platform } from 'react-native';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import type { Microphone } from '../ports/microphone';
import { pathOf } from './files';

/** AAC in an MPEG-4 file on both platforms. Two minutes come to about 480 kB. */
const SPEECH: AudioSet = {
  AudioQuality: 'medium',
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};
const LEVEL_INTERVAL_S = 0.1;
const SILENCE_DB = -50;

async function isRefusedOnAndroid(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await PermissionsAndroid.request('android.permission.RECORD_AUDIO')) !== 'granted';
}

/** On iOS the library asks by itself, and only its message tells a refusal from a fault. */
function isRefusalOnIos(error: unknown): boolean {
  return String(error).includes('permission denied');
}

export function createMicrophone(): Microphone {
  const sound = createSound();
  sound.setSubscriptionDuration(LEVEL_INTERVAL_S);

  return {
    async start(fileName, onLevel) {
      if (await isRefusedOnAndroid()) return 'refused';
      sound.addRecordBackListener(({ currentMetering: decibels = SILENCE_DB }) =>
        onLevel(Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB))),
      );
      try {
        await sound.startRecorder(await pathOf(fileName), SPEECH, true);
        return 'recording';
      } catch (error) {
        if (isRefusalOnIos(error)) return 'refused';
        throw error;
      }
    },

    async stop() {
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    },
  };
}
