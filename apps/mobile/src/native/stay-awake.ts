import BackgroundGeolocation from 'react-native-background-geolocation';
import Foreground from './specs/NativeForeground';

/** Keeps the phone from suspending the app until `work` has settled. */
export async function stayAwake(work: () => Promise<void> | undefined): Promise<void> {
  const letSleep = await holdAwake();
  try {
    await work();
  } finally {
    await letSleep();
  }
}

async function holdAwake(): Promise<() => void | Promise<void>> {
  if (Foreground) {
    Foreground.acquireWakeLock();
    return () => Foreground?.releaseWakeLock();
  }
  const taskId = await BackgroundGeolocation.startBackgroundTask();
  return () => BackgroundGeolocation.stopBackgroundTask(taskId);
}
