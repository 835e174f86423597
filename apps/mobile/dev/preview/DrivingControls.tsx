import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewPhone } from './preview-phone';
import { addSampleTrips, crash, dropPhone, park, startDriving } from './simulated-driving';

export function DrivingControls({ phone }: { phone: PreviewPhone }): ReactNode {
  const isDriving = useStore(phone.app.tracker.store, (tracker) => tracker.isDriving);
  return (
    <div className="controls">
      {isDriving ? (
        <button onClick={() => park(phone)}>Stop driving</button>
      ) : (
        <button onClick={() => startDriving(phone)}>Start driving</button>
      )}
      <button onClick={() => crash(phone)}>Crash</button>
      <button disabled={!isDriving} onClick={() => dropPhone(phone)}>
        Drop the phone
      </button>
      <button onClick={() => addSampleTrips(phone)}>Add sample trips</button>
    </div>
  );
}
