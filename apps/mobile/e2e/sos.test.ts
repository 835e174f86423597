import { afterAll, beforeAll, expect, it } from 'vitest';
import { startPreview } from './preview';

let preview;
beforeAll(async () => (preview = await startPreview()));
afterAll(() => preview?.close());

it("carries a held SOS to a responder's screen, whose answer comes back", async () => {
  const { page, ada, cleo } = await preview.open();
  await cleo.tap('Safety');
  await cleo.screen.getByLabel('Send SOS').hover();
  await page.mouse.down();
  await cleo.read(/Sending SOS|Your SOS is on/);
  await page.mouse.up();

  const notice = ada.controls.getByRole('listitem').filter({ hasText: 'Cleo sent an SOS' });
  await notice.getByRole('button', { name: 'Open' }).click();
  await ada.tap("I'm coming");

  expect(await cleo.read(/is coming/)).toBe('Seen by 1 person. 1 is coming.');
});
