import { SPOTS } from '@homeport/api/dev/sample-town';
import { setUp } from '../set-up';
import { holdDemoChat } from './demo-chat';
import { addDemoMorning } from './demo-morning';
import type { PreviewPhones } from './preview-phone';

const IS_ASSEMBLED = 'demo family';

/** A page that was closed while the family assembled has left phones that are half set up. */
export function discardHalfAFamily(): void {
  if (!localStorage.getItem(IS_ASSEMBLED)) localStorage.clear();
}

/** Ada starts a circle and the others join it, through the same code that the screens call. */
export async function assembleDemoFamily({ Ada, Ben, Cleo, New }: PreviewPhones): Promise<void> {
  if (localStorage.getItem(IS_ASSEMBLED)) return;

  New.ports.locator.reading = SPOTS.Park;
  await setUp(Ada.app, { name: 'Ada', color: 'sky', phone: '+1 920 555 0141' });
  await setUp(Ben.app, { name: 'Ben', color: 'marigold', phone: '+1 920 555 0152' });
  await setUp(Cleo.app, {
    name: 'Cleo',
    color: 'fern',
    phone: '+1 920 555 0163',
    birthday: { month: 5, day: 14 },
  });

  const circleId = await Ada.app.membership.create('The Okafors');
  for (const { app } of [Ben, Cleo]) await app.invites.join(await Ada.app.invites.create(circleId));
  await addDemoMorning({ Ada, Ben, Cleo, New }, circleId);
  await holdDemoChat({ Ada, Ben, Cleo, New }, circleId);
  localStorage.setItem(IS_ASSEMBLED, 'yes');
}
