import { moveBy } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { helpNear } from './help-near';

const HERE = { lat: 38.946, lon: -77.08 };
const US_HOSPITALS = {
  kind: 'hospital',
  credit: 'A list',
  south: 20,
  west: -160,
  north: 70,
  east: -60,
};

function place(name, km, more = {}) {
  return { kind: 'hospital', name, ...moveBy(HERE, km * 1000, 0), sources: [0], ...more };
}

function cellWith(places, more = {}) {
  return { places, sources: [{ credit: 'A list' }], mapped: '1'.repeat(2500), listed: [], ...more };
}

const room = (name, km, more) => place(name, km, { hasEmergencyRoom: true, ...more });
const names = (places) => places.map(({ name }) => name);

describe('help near a spot', () => {
  it('comes nearest first', () => {
    const help = helpNear(cellWith([place('Far', 5), place('Near', 1)]), HERE, 'hospital');

    expect(names(help.places)).toEqual(['Near', 'Far']);
  });

  it('has the nearest emergency room, however many hospitals are nearer', () => {
    const clinics = Array.from({ length: 30 }, () => place('Clinic', 1));

    const help = helpNear(
      cellWith([...clinics, room('County', 60), room('City', 70)]),
      HERE,
      'hospital',
    );

    expect(help.emergencyRoom.name).toBe('County');
  });

  it('puts a general emergency room before a nearer psychiatric one', () => {
    const cell = cellWith([room('Institute', 1, { specialty: 'Psychiatric' }), room('County', 9)]);

    expect(helpNear(cell, HERE, 'hospital').emergencyRoom.name).toBe('County');
  });

  it('points out a nearer hospital that may have an emergency room', () => {
    const cell = cellWith([place('Holy Cross', 1), room('County', 60)]);

    expect(helpNear(cell, HERE, 'hospital').nearerUnknown.name).toBe('Holy Cross');
  });

  it('never offers a far-off pharmacy', () => {
    const cell = cellWith([place('Corner', 26, { kind: 'pharmacy' })]);

    expect(helpNear(cell, HERE, 'pharmacy')).toBeUndefined();
  });

  it('is unknown just outside the imported area', () => {
    expect(
      helpNear(cellWith([place('Edge', 5)], { mapped: '' }), HERE, 'hospital'),
    ).toBeUndefined();
  });

  it('is known where only a list covers the spot', () => {
    const cell = cellWith([place('County', 30)], { mapped: '', listed: [US_HOSPITALS] });

    expect(names(helpNear(cell, HERE, 'hospital').places)).toEqual(['County']);
  });

  it('is unknown for a kind that the list does not hold', () => {
    const pharmacy = place('Edge', 5, { kind: 'pharmacy' });
    const cell = cellWith([pharmacy], { mapped: '', listed: [US_HOSPITALS] });

    expect(helpNear(cell, HERE, 'pharmacy')).toBeUndefined();
  });

  it("is unknown across the border from a country's list", () => {
    const toronto = { lat: 43.65, lon: -79.38 };
    const inNewYork = place('Lewiston', 0, { lat: 43.15, lon: -78.95 });
    const cell = cellWith([inNewYork], { mapped: '', listed: [US_HOSPITALS] });

    expect(helpNear(cell, toronto, 'hospital')).toBeUndefined();
  });

  it("is unknown beside an extract that lies in a far-off list's rectangle", () => {
    const more = { mapped: '', listed: [US_HOSPITALS], sources: [{ credit: 'A map' }] };

    expect(helpNear(cellWith([place('Edge', 30)], more), HERE, 'hospital')).toBeUndefined();
  });

  it('dates a source by the oldest place on show', () => {
    const sources = ['2021-12', '2020-08', '2015-01'].map((asOf) => ({ credit: 'A list', asOf }));
    const cell = cellWith([place('One', 1), place('Two', 2, { sources: [1] })], { sources });

    expect(helpNear(cell, HERE, 'hospital').sources).toEqual([sources[1]]);
  });
});
