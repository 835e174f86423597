import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { startThrowawayRelay } from '@homeport/api/dev/throwaway-relay';
import { chromium } from 'playwright-core';
import { build, preview } from 'vite';

const configFile = join(__dirname, '../dev/preview/vite.config.mjs');
const QUIET = ['--disable-background-networking', '--disable-component-update', '--disable-quic'];
const NOT_BEHIND_ANOTHER_SCREEN = ':not([aria-hidden=true] *, [inert] *)';

function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find(existsSync);
  const found = process.env.CHROMIUM ?? onPath;
  if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

/** Builds the preview, and serves it to Chromium in front of a throwaway server. */
export async function startPreview() {
  const executablePath = findChromium();
  const outDir = mkdtempSync(join(tmpdir(), 'homeport-preview-'));
  const config = { configFile, logLevel: 'error', build: { outDir } };
  await build(config);

  const relay = await startThrowawayRelay({ startTs: Date.now(), hasSampleTown: true });
  const proxy = { '/v1': { target: relay.url, ws: true } };
  const site = await preview({
    ...config,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0, proxy },
  });
  const browser = await chromium.launch({ executablePath, args: QUIET });

  return {
    relay,
    /** A page with a new demo family. */
    open: (options = {}) => openWorkbench(browser, site.resolvedUrls.local[0], relay, options),
    async close() {
      await browser.close();
      await site.close();
      await relay.dispose();
      rmSync(outDir, { recursive: true });
    },
  };
}

/** A zone where it is now that hour of the day. These zones' names count hours behind UTC. */
function timeZoneAt(localHour) {
  const behind = ((new Date().getUTCHours() - localHour + 36) % 24) - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

async function openWorkbench(browser, url, relay, { width = 390, height = 800, localHour = 12 }) {
  const viewport = { width: 4 * width + 100, height: height + 400 };
  const page = await browser.newPage({
    viewport,
    timezoneId: timeZoneAt(localHour),
    locale: 'en-US',
  });
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  await page.goto(`${url}?width=${width}&height=${height}`);
  await page
    .waitForFunction(() => Boolean(window.phones), null, { timeout: 60_000 })
    .catch((cause) => {
      throw new Error(`The preview did not start.\n${errors.join('\n')}`, { cause });
    });

  const phone = (name) => phoneOn(page, name);
  return {
    page,
    errors,
    ada: phone('Ada'),
    ben: phone('Ben'),
    cleo: phone('Cleo'),
    fresh: phone('New'),
    /** Skips ahead on the server and on every phone. */
    async jump(ms) {
      relay.clock.jump(ms);
      await page.evaluate(
        (by) => Object.values(window.phones).forEach((it) => it.clock.jump(by)),
        ms,
      );
    },
  };
}

function phoneOn(page, name) {
  const frame = page.locator(`iframe[name=${name}]`);
  const screen = frame.contentFrame();
  const shown = (locator) =>
    locator.and(screen.locator(NOT_BEHIND_ANOTHER_SCREEN)).filter({ visible: true }).last();
  const named = (label) =>
    screen.getByText(label, { exact: true }).or(screen.getByLabel(label, { exact: true }));

  return {
    screen,
    controls: page.getByRole('region', { name }),
    tap: (label) => shown(named(label)).click(),
    type: (label, text) => shown(screen.getByRole('textbox', { name: label })).fill(text),
    /** Waits for some text, and gives all of it. */
    read: (text) => shown(screen.getByText(text)).textContent(),
    async screenshot(colorScheme, path) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      return frame.screenshot({ path });
    },
  };
}
