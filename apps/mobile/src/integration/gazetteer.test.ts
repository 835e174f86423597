import { inTown } from '@homeport/api/dev/sample-town';
import { cellOf, HELP_CELL_DEG } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { HOME, OFFICE, PARK, SCHOOL, syncAll } from './family';
import { createWorld } from './harness';

const world = createWorld({ hasSampleTown: true });

const lookUps = (phone) =>
  phone.ports.network.requests.filter(({ url }) => url.includes('gazetteer'));

async function lookAround({ app: { gazetteer } }, at) {
  await gazetteer.labelOf(at);
  await gazetteer.search('mill lane', at);
  await gazetteer.helpCell(cellOf(at, HELP_CELL_DEG));
}

describe('the gazetteer on a phone', () => {
  it.each([
    ['91 Maple Avenue', HOME],
    ['Near School Street', PARK],
    ['Near Port Alder', inTown(-9000, 9000)],
  ])('labels a spot "%s"', async (label, at) => {
    const ada = await world.phone('Ada');

    expect(await ada.app.gazetteer.labelOf(at)).toBe(label);
  });

  it('labels a new spot offline from a cell that it had before a restart', async () => {
    const ada = await world.phone('Ada');
    await ada.app.gazetteer.labelOf(HOME);
    ada.goOffline();
    await ada.restart();

    expect(await ada.app.gazetteer.labelOf(OFFICE)).toBe('40 Anchor Avenue');
  });

  it('has no label offline with nothing cached', async () => {
    const ada = await world.phone('Ada');
    ada.goOffline();

    expect(await ada.app.gazetteer.labelOf(HOME)).toBeUndefined();
  });

  it('puts the nearest of equally good matches first', async () => {
    const ada = await world.phone('Ada');

    const [first] = await ada.app.gazetteer.search('avenue', inTown(-1200, 300));

    expect(first.name).toBe('Quarry Avenue');
  });
});

describe('what the gazetteer tells the server', () => {
  it("leaves no member's coordinates in any request or frame", async () => {
    const [ada, ben] = await world.circleOf(2);
    await ben.moveTo(SCHOOL);
    await syncAll(ada, ben);

    await lookAround(ada, ada.positionOf(ben));
    await lookAround(ben, ben.positionOf(ben));

    const sent = [ada, ben].flatMap(({ ports: { network } }) => [
      ...network.frames,
      ...network.requests.map(({ url, params, headers, data }) =>
        JSON.stringify([url, params, headers, data]),
      ),
    ]);
    expect(lookUps(ada)).toHaveLength(3);
    expect(sent.filter((text) => /44\.2|87\.6/.test(text))).toEqual([]);
  });

  it('is the same from anywhere in town', async () => {
    const [ada, ben] = await Promise.all([world.phone('Ada'), world.phone('Ben')]);

    await lookAround(ada, HOME);
    await lookAround(ben, OFFICE);

    const asked = (phone) => lookUps(phone).map(({ url, params, data }) => [url, params, data]);
    expect(asked(ada)).toEqual(asked(ben));
  });

  it('does not say who is asking', async () => {
    const [ada] = await world.circleOf(1);

    await lookAround(ada, HOME);

    expect(lookUps(ada).map(({ headers }) => headers.has('Authorization'))).toEqual([
      false,
      false,
      false,
    ]);
  });
});
