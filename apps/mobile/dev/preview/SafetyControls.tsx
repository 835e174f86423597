import { repeat, SECOND_MS } from '@homeport/shared';
import { useEffect, useState, type ReactNode } from 'react';
import type { PreviewPhone } from './preview-phone';

export function SafetyControls({ phone: { app, ports } }: { phone: PreviewPhone }): ReactNode {
  const [takesPushes, setTakesPushes] = useState(false);

  useEffect(() => {
    if (!takesPushes) return;
    return repeat(ports.clock, SECOND_MS, () => {
      if (ports.network.isOnline()) app.tasks.run(ports.push.collect());
    });
  }, [takesPushes, app, ports]);

  function switchPushes(isOn: boolean): void {
    ports.push.address = isOn ? app.newId() : undefined;
    // The app registers its token when it is opened.
    ports.lifecycle.setVisibility('active');
    setTakesPushes(isOn);
  }

  return (
    <div className="controls">
      <label>
        <input
          type="checkbox"
          checked={takesPushes}
          onChange={(event) => switchPushes(event.target.checked)}
        />
        Takes pushes
      </label>
    </div>
  );
}
