import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { ScannerProps } from '../ports/views/scanner';
import { mayUseCamera } from './camera-permission';

const QR_ONLY: ScannedObjectType[] = ['qr'];
const SNAPSHOT_INTERVAL_MS = 400;
const SNAPSHOT_WIDTH = 400;

export function Scanner(props: ScannerProps): ReactNode {
  const [isAllowed, setAllowed] = useState(false);
  const giveUp = useEffectEvent(props.onUnavailable);
  useEffect(() => {
    mayUseCamera().then(
      (mayUse) => (mayUse ? setAllowed(true) : giveUp()),
      () => giveUp(),
    );
  }, []);

  if (!isAllowed) return null;
  return Platform.OS === 'ios' ? <SystemScanner {...props} /> : <SnapshotScanner {...props} />;
}

function SystemScanner({ onScan, onUnavailable }: ScannerProps): ReactNode {
  const output = useObjectOutput({
    types: QR_ONLY,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) if (value) onScan(value);
    },
  });
  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Android's own scanner is ML Kit, which reports to Google, so we read the preview ourselves. */
function SnapshotScanner({ onScan, onUnavailable }: ScannerProps): ReactNode {
  const camera = useRef<CameraRef>(null);
  const [isShowing, setShowing] = useState(false);
  const [tries, setTries] = useState(0);

  const scan = useEffectEvent(async () => {
    // A snapshot fails whenever the preview is between states. The next try will do.
    const [snapshot] = await Promise.allSettled([camera.current && readQr(camera.current)]);
    if (snapshot.status === 'fulfilled' && snapshot.value) onScan(snapshot.value);
    setTries((count) => count + 1);
  });

  useEffect(() => {
    if (!isShowing) return undefined;
    const timer = setTimeout(() => void scan(), SNAPSHOT_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isShowing, tries]);

  return (
    <Camera
      ref={camera}
      isActive
      device="back"
      // The default surface is a layer of its own, which a rounded, scrolling frame cannot clip.
      implementationMode="compatible"
      onPreviewStarted={() => setShowing(true)}
      onPreviewStopped={() => setShowing(false)}
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function readQr(camera: CameraRef): Promise<string | undefined> {
  const snapshot = await camera.takeSnapshot();
  const scaledHeight = Math.round((snapshot.height * SNAPSHOT_WIDTH) / snapshot.width);
  const small = await snapshot.resizeAsync(SNAPSHOT_WIDTH, scaledHeight);
  const { buffer, width, height } = await small.toRawPixelDataAsync();
  // Megabytes a try, which would otherwise wait for two garbage collectors.
  snapshot.dispose();
  return jsQR(new Uint8ClampedArray(buffer), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}
