import { afterAll, beforeAll, expect, it } from 'vitest';
import { startPreview } from './preview';

let preview;
beforeAll(async () => (preview = await startPreview()));
afterAll(() => preview?.close());

it('shows each of two phones that the other has set off', async () => {
  const { ada, ben } = await preview.open({ localHour: 0 });
  const rowSeenBy = (phone, name) =>
    phone.screen.getByRole('button').filter({ hasText: name }).textContent();

  for (const phone of [ada, ben]) await phone.controls.getByText('Start driving').click();

  await expect
    .poll(() => Promise.all([rowSeenBy(ada, 'Ben'), rowSeenBy(ben, 'Ada')]), { timeout: 60_000 })
    .toEqual([expect.stringContaining('Driving'), expect.stringContaining('Driving')]);
});
