import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createJumpingClock } from '@homeport/api/dev/jumping-clock';
import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../App';
import { STAND_IN_VIEWS } from '../../dev/stand-ins/views';
import { createPhoneShelf } from './family';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

configure({ asyncUtilTimeout: 15_000 });

/** Like `createWorld`, for screens under Jest. The server runs in a process of its own. */
export function createScreenWorld() {
  // Mid-morning, so that "today" is the same day all through a file.
  const clock = createJumpingClock(new Date().setHours(10, 0, 0, 0));
  const shelf = createPhoneShelf(() => ({ url, clock }));
  let server;
  let url;

  beforeAll(async () => {
    const script = require.resolve('@homeport/api/dev/throwaway-main');
    server = spawn(
      process.execPath,
      ['--import', 'tsx', script, String(clock.now() - Date.now())],
      {
        stdio: ['pipe', 'pipe', 'inherit'],
      },
    );
    url = String(await once(server.stdout, 'data')).trim();
  });

  // The app redraws whenever the real server answers, which no `act` can wrap.
  beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });

  afterEach(() => {
    cleanup();
    expect(shelf.killAll()).toEqual([]);
  });

  afterAll(async () => {
    clock.stop();
    server.stdin.end();
    await once(server, 'exit');
  });

  /** `clock` is the phones' alone: the server's does not jump with it. */
  return { ...shelf, clock };
}

export function show(phone) {
  render(<App app={phone.app} views={STAND_IN_VIEWS} initialMetrics={METRICS} />);
}

/** Presses the topmost thing with this text or label. */
export async function tap(name) {
  const target = await waitFor(
    () => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1),
  );
  fireEvent.press(target);
}

export async function type(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}
