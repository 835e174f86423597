import type { ReactNode } from 'react';
import type { StandIns } from '../stand-ins';

/** What a real phone would show outside the app: notifications, the share sheet and other apps. */
export function Tray({ ports: { notifier, otherApps } }: { ports: StandIns }): ReactNode {
  return (
    <ul className="tray">
      {[...notifier.tray.values()].reverse().map((notice) => (
        <li key={notice.id}>
          <strong>{notice.title}</strong> {notice.body}{' '}
          <button onClick={() => notifier.press(notice)}>Open</button>
          {notice.actions?.map((action) => (
            <button key={action.id} onClick={() => notifier.press(notice, action.id)}>
              {action.title}
            </button>
          ))}
        </li>
      ))}
      {otherApps.shared.length > 0 && <li>Shared: {otherApps.shared.at(-1)}</li>}
      {otherApps.opened.length > 0 && <li>Opened: {otherApps.opened.at(-1)}</li>}
    </ul>
  );
}
