import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startPreview } from './preview';

const STRIP = join(__dirname, '../../../docs/screenshots.png');
const FONT = join(__dirname, '../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');

async function takeShots({ page, ada, ben, cleo }) {
  const shots = [];
  const take = async (caption, phone, colorScheme) =>
    shots.push({ caption, png: await phone.screenshot(colorScheme) });

  await ada.read(/(Avenue|Street) since/);
  await take('Everyone on one map', ada, 'light');

  await ada.tap('Cleo');
  await ada.read(/^Near /);
  await take('The day, stop by stop', ada, 'light');
  await ada.tap('Back');

  await cleo.tap('Pick me up');
  await cleo.tap('Ask for a pickup');
  await ben.tap('Cleo asked for a pickup');
  await ben.tap("I'll go");
  await ben.tap('On my way');
  await cleo.read('Ben is on the way');
  await cleo.read(/\d+ min/);
  await take('A ride, with a live ETA', cleo, 'dark');
  await cleo.tap('Back');

  await ada.tap('Chat');
  await take('A private family chat', ada, 'light');

  await cleo.tap('SOS');
  await cleo.screen.getByLabel('Send SOS').hover();
  await page.mouse.down();
  await cleo.read('Your SOS is on');
  await page.mouse.up();
  await ada.tap('Map');
  await ada.tap('View');
  await ada.tap("I'm coming");
  await cleo.read('is coming');
  await take('Help, one hold away', cleo, 'light');
  return shots;
}

function stripOf(shots) {
  const figures = shots.map(
    ({ caption, png }) =>
      `<figure>${caption}<img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
  );
  return `<style>
    @font-face { font-family: Caption; src: url(data:font/ttf;base64,${readFileSync(FONT, 'base64')}) }
    main { display: flex; gap: 32px; width: max-content; padding: 44px; background: #08303d }
    figure { display: grid; gap: 28px; margin: 0; font: 30px Caption; color: #eef2ee; text-align: center }
    img { border: 8px solid #050c0f; border-radius: 26px; outline: 2px solid #1f5262 }
  </style><main>${figures.join('')}</main>`;
}

async function remakeStrip() {
  const preview = await startPreview();
  try {
    const workbench = await preview.open({ localHour: 10 });
    const shots = await takeShots(workbench);
    await workbench.page.setContent(stripOf(shots));
    await workbench.page.locator('main').screenshot({ path: STRIP });
    console.log(`Wrote ${STRIP}`);
  } finally {
    await preview.close();
  }
}

void remakeStrip();
