import { createJumpingClock } from '@homeport/api/dev/jumping-clock';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { GRID_MAP } from '../../src/components/grid-map/grid-map';
import { createApp } from '../../src/create-app';
import { createStandIns } from '../stand-ins';
import { STAND_IN_VIEWS } from '../stand-ins/views';
import { createBrowserStorage } from './browser-storage';
import { createFrameNetwork } from './frame-network';
import { noblePrimitives } from './noble-primitives';

const clock = createJumpingClock(Date.now());
const ports = createStandIns({
  serverUrl: location.origin,
  clock,
  primitives: noblePrimitives,
  WebSocket,
  localNetwork: createFrameNetwork(),
  openStorage: (area) => createBrowserStorage(`${window.name}/${area}/`),
  reportError: console.error,
});

// A real phone keeps its permissions and its place on Earth when the app restarts.
const hardwareKey = `${window.name}/hardware`;
const { grants, reading } = JSON.parse(localStorage.getItem(hardwareKey) ?? '{}');
Object.assign(ports.permissions.grants, grants);
ports.locator.reading = reading;
addEventListener('pagehide', () => {
  const hardware = { grants: ports.permissions.grants, reading: ports.locator.reading };
  const isStartingOver = localStorage.length === 0;
  if (!isStartingOver) localStorage.setItem(hardwareKey, JSON.stringify(hardware));
});

const hasTiles = !new URLSearchParams(location.search).has('no-tiles');
const views = hasTiles ? STAND_IN_VIEWS : { ...STAND_IN_VIEWS, map: GRID_MAP };
const app = await createApp(ports);
const screen = document.body.appendChild(document.createElement('main'));
createRoot(screen).render(<App app={app} views={views} />);
window.parent.addPhone(window.name, { app, ports, clock });
