import { VisionCamera } from 'react-native-vision-camera';

/** Asks only if need be, because on Android even a granted request can pause the app. */
export async function mayUseCamera(): Promise<boolean> {
  return (
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission()
  );
}
