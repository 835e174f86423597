import type { Files } from '../../src/ports/files';
import type { PhotoPicker } from '../../src/ports/photo-picker';
import { samplePhoto } from '../samples/photo';

const COPY = 'picked-photo';

export interface StandInPhotoPicker extends PhotoPicker {
  /** What comes of picking. With nothing, it is the sample photo. */
  outcome?: Awaited<ReturnType<PhotoPicker['pick']>>;
}

/** Like the real picker, it leaves an unencrypted copy behind. */
export function createStandInPhotoPicker(files: Files): StandInPhotoPicker {
  const picker: StandInPhotoPicker = {
    async pick() {
      const outcome = picker.outcome ?? samplePhoto();
      if (typeof outcome !== 'string') await files.write(COPY, outcome.bytes);
      return outcome;
    },
    removeCopies: () => files.remove(COPY),
  };
  return picker;
}
