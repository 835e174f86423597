import type { ReactNode } from 'react';
import type { PreviewPhone } from './preview-phone';

const WIDGET_LINKS = {
  Circle: 'homeport://map',
  SOS: 'homeport://sos',
  'Check In': 'homeport://check-in',
  'Pick Me Up': 'homeport://pick-me-up',
};

/** What a person does in the phone's own settings, prompts and home screen. */
export function SystemControls({ phone: { ports } }: { phone: PreviewPhone }): ReactNode {
  function setRefusing(isRefusing: boolean): void {
    const { permissions, locator } = ports;
    permissions.willAllow = !isRefusing;
    if (permissions.grants.location === 'unasked') return;
    permissions.grants.location = isRefusing ? 'denied' : 'always';
    permissions.grants.notifications = isRefusing ? 'denied' : 'granted';
    void locator.wake();
  }

  function setFailing(isFailing: boolean): void {
    ports.authenticator.passes = isFailing ? ['passcode'] : ['biometrics', 'passcode'];
  }

  return (
    <>
      <div className="controls">
        <label>
          <input type="checkbox" onChange={(event) => setRefusing(event.target.checked)} />
          Refuse location and notifications
        </label>
        <label>
          <input type="checkbox" onChange={(event) => setFailing(event.target.checked)} />
          Fail biometrics
        </label>
      </div>
      <div className="controls">
        Widgets
        {Object.entries(WIDGET_LINKS).map(([name, link]) => (
          <button key={name} onClick={() => ports.lifecycle.openLink(link)}>
            {name}
          </button>
        ))}
      </div>
    </>
  );
}
