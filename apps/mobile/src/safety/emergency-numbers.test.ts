import { createNanoEvents } from 'nanoevents';
import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../../dev/stand-ins/storage';
import { createStores } from '../store/stores';
import { countryAt, followCountry } from './country';
import { callLabel, emergencyNumbersOf } from './emergency-numbers';
import table from './emergency-table.json';

const MID_ATLANTIC = { lat: 30, lon: -40 };
const SYDNEY = { lat: -33.87, lon: 151.21 };

describe('the call buttons', () => {
  it.each([
    ['Washington', { lat: 38.9, lon: -77.04 }, ['Call 911']],
    ['Sydney', SYDNEY, ['Call 000']],
    ['Hong Kong', { lat: 22.3, lon: 114.17 }, ['Call 999']],
    ['Shenzhen', { lat: 22.55, lon: 114.06 }, ['Call police 110', 'Call ambulance 120']],
    ['Tokyo', { lat: 35.68, lon: 139.77 }, ['Call police 110', 'Call ambulance 119']],
    ['Kabul', { lat: 34.53, lon: 69.17 }, ['Call police 119', 'Call ambulance 102', 'Call 112']],
    ['Yerevan', { lat: 40.18, lon: 44.51 }, ['Call 112']],
    ['mid-Atlantic', MID_ATLANTIC, ['Call 112']],
  ])('suit %s', (_, spot, labels) => {
    expect(emergencyNumbersOf(countryAt(spot)).lines.map(callLabel)).toEqual(labels);
  });

  it('have a number that can be dialled in every territory', () => {
    const isDiallable = (code) => /^\d{2,5}$/.test(emergencyNumbersOf(code).lines[0].number);

    expect(Object.keys(table).filter((code) => !isDiallable(code))).toEqual([]);
  });
});

describe('the country', () => {
  it('is Mexico in central Juárez, whose nearest town is El Paso', () => {
    expect(countryAt({ lat: 31.738, lon: -106.487 })).toBe('MX');
  });

  it('stays the last one at sea', () => {
    const events = createNanoEvents();
    const tracker = { lastFix: () => MID_ATLANTIC };
    const country = followCountry({ stores: createStores(createMemoryStorage()), events, tracker });

    events.emit('fix', SYDNEY);
    events.emit('fix', MID_ATLANTIC);

    expect(country()).toBe('AU');
  });
});
