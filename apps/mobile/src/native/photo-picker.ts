import { Platform } from 'react-native';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { toByteArray } from 'react-native-quick-base64';
import type { PhotoPicker } from '../ports/photo-picker';
import { mayUseCamera } from './camera-permission';

/** Below 1, or the library may hand over the original file. */
const QUALITY = 0.7;

// The copies are found by name, because on Android the library makes one that it never reports.
const COPIES =
  Platform.OS === 'ios'
    ? { folder: `${Util.dirname(Dirs.DocumentDir)}/tmp`, name: /^[\dA-F-]{36}\.(jpg|png|gif)$/ }
    : { folder: Dirs.CacheDir, name: /^rn_image_picker_lib_temp_/ };

export function createPhotoPicker(): PhotoPicker {
  return {
    async pick(source, maxSidePx) {
      // The picker never asks. Once refused, it fails on Android and shows a black camera on iOS.
      if (source === 'camera' && !(await mayUseCamera())) return 'refused';
      const launch = source === 'camera' ? launchCamera : launchImageLibrary;
      const { didCancel, errorCode, errorMessage, assets } = await launch({
        mediaType: 'photo',
        maxWidth: maxSidePx,
        maxHeight: maxSidePx,
        quality: QUALITY,
        includeBase64: true,
        assetRepresentationMode: 'compatible',
      });
      if (didCancel) return 'cancelled';
      if (errorCode === 'permission') return 'refused';

      const { base64, width, height } = assets?.[0] ?? {};
      if (!base64 || !width || !height) {
        throw new Error(`The picker gave no photo: ${errorMessage ?? errorCode}`);
      }
      return { bytes: toByteArray(base64), width, height };
    },

    async removeCopies() {
      for (const name of await FileSystem.ls(COPIES.folder)) {
        if (COPIES.name.test(name)) await FileSystem.unlink(`${COPIES.folder}/${name}`);
      }
    },
  };
}
