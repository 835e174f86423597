import { afterAll, beforeAll, expect, it } from 'vitest';
import { startPreview } from './preview';

let preview;
beforeAll(async () => (preview = await startPreview()));
afterAll(() => preview?.close());

it("puts someone who joins with a code on the inviter's map", async () => {
  const { ada, fresh } = await preview.open();
  await ada.tap('Invite someone');
  const code = await ada.read(/^\w{4}-\w{4}$/);

  await fresh.tap('Get started');
  await fresh.type('Your name', 'Dara');
  await fresh.tap('Continue');
  await fresh.tap('Join with invite');
  await fresh.type('Invite code', code);
  await fresh.tap('Join');
  await fresh.tap('Allow location');
  await ada.tap('Done');

  await expect.poll(() => ada.screen.getByLabel('Dara on the map').count()).toBe(1);
});
