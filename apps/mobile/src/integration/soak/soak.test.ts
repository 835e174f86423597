import { expect, it } from 'vitest';
import { soak } from './soak';

it('leaves every phone with the same messages, points and alerts, whatever fails', async () => {
  const { findings } = await soak({ seed: 1, events: 280, circles: 1, roundsPerFault: 5 });

  expect(findings).toEqual([]);
});
