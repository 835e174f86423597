import { base64 } from '@scure/base';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewPhone } from './preview-phone';

export function ChatControls({ phone: { ports } }: { phone: PreviewPhone }): ReactNode {
  const { sound, isPlaying } = useStore(ports.speaker.output);
  const audio = useMemo(
    () => sound && new Audio(`data:audio/wav;base64,${base64.encode(sound)}`),
    [sound],
  );

  useEffect(() => {
    if (isPlaying) audio?.play().catch(console.warn);
    return () => audio?.pause();
  }, [audio, isPlaying]);

  function setRefusing(isRefusing: boolean): void {
    ports.microphone.willAllow = !isRefusing;
    ports.photoPicker.outcome = isRefusing ? 'refused' : undefined;
  }

  return (
    <div className="controls">
      <label>
        <input type="checkbox" onChange={(event) => setRefusing(event.target.checked)} />
        Refuse the microphone and camera
      </label>
    </div>
  );
}
