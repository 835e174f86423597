import { SPOTS } from '@homeport/api/dev/sample-town';
import { repeat } from '@homeport/shared';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { BillingControls } from './BillingControls';
import { ChatControls } from './ChatControls';
import { DrivingControls } from './DrivingControls';
import { FindControls } from './FindControls';
import type { PreviewPhone } from './preview-phone';
import { SafetyControls } from './SafetyControls';
import { SystemControls } from './SystemControls';
import { travel } from './travel';
import { Tray } from './Tray';

const REDRAW_MS = 500;

export function PhoneControls({ phone }: { phone: PreviewPhone }): ReactNode {
  const { ports } = phone;
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const [speedMps, setSpeedMps] = useState(20);
  useEffect(() => repeat(ports.clock, REDRAW_MS, redraw), [ports]);

  function setOffline(isOffline: boolean): void {
    ports.network.setOnline(!isOffline);
    void ports.locator.wake();
    redraw();
  }

  function setBackground(isBackground: boolean): void {
    ports.lifecycle.setVisibility(isBackground ? 'background' : 'active');
    redraw();
  }

  return (
    <>
      <div className="controls">
        <select
          aria-label="Speed"
          value={speedMps}
          onChange={(event) => setSpeedMps(Number(event.target.value))}
        >
          <option value={20}>Drive to</option>
          <option value={1.5}>Walk to</option>
        </select>
        {Object.entries(SPOTS).map(([name, spot]) => (
          <button key={name} onClick={() => travel(ports, spot, speedMps)}>
            {name}
          </button>
        ))}
      </div>
      <div className="controls">
        <label>
          <input
            type="checkbox"
            checked={!ports.network.isOnline()}
            onChange={(event) => setOffline(event.target.checked)}
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            checked={ports.lifecycle.visibility() === 'background'}
            onChange={(event) => setBackground(event.target.checked)}
          />
          In the background
        </label>
      </div>
      <DrivingControls phone={phone} />
      <FindControls phone={phone} />
      <SafetyControls phone={phone} />
      <BillingControls phone={phone} />
      <ChatControls phone={phone} />
      <SystemControls phone={phone} />
      <Tray ports={ports} />
    </>
  );
}
