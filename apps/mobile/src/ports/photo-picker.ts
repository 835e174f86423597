export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  /** They may still say where the photo was taken. */
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Scales the photo down to `maxSidePx`. `refused` means that the permission was. */
  pick(source: PhotoSource, maxSidePx: number): Promise<PickedPhoto | 'cancelled' | 'refused'>;
  /** Deletes the unencrypted copies that picking leaves in the app's folders. */
  removeCopies(): Promise<void>;
}
