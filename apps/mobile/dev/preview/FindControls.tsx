import type { ReactNode } from 'react';
import type { PreviewPhone } from './preview-phone';

export function FindControls({ phone }: { phone: PreviewPhone }): ReactNode {
  return (
    <div className="controls">
      <label>
        Compass
        <input
          type="range"
          max={360}
          defaultValue={0}
          onChange={(event) => phone.ports.compass.turnTo(event.target.valueAsNumber)}
        />
      </label>
    </div>
  );
}
