import { describe, expect, it } from 'vitest';
import { readOptions } from './options';
import { parseTrace, readTrace } from './read-trace';

const HEADER = 'ts_ms,lat,lon,accuracy_m,speed_mps';

describe('a trace', () => {
  it('may leave the speed blank', () => {
    expect(parseTrace(`${HEADER}\n5,44,-87,10,\n`)).toEqual([
      { ts: 5, lat: 44, lon: -87, accuracyM: 10 },
    ]);
  });

  it('reads the same as a spreadsheet saves it', () => {
    const saved = `\uFEFF${HEADER.toUpperCase()}\r\n"5", 44 ,-87,10,3\r\n\r\n`;

    expect(parseTrace(saved)).toEqual(parseTrace(`${HEADER}\n5,44,-87,10,3`));
  });

  it.each([
    ['other columns', 'start_ms,end_ms,mode', `The first line must be ${HEADER}.`],
    ['a short row', `${HEADER}\n5,44`, 'line 2: A row has five fields'],
    ['a latitude of 91', `${HEADER}\n5,44,-87,,\n6,91,-87,,`, 'line 3: The latitude must be'],
    ['a speed in words', `${HEADER}\n5,44,-87,10,fast`, 'line 2: The speed must be a number'],
  ])('is refused with %s', (_, text, message) => {
    expect(() => parseTrace(text)).toThrow(message);
  });

  it('is named when it cannot be read', () => {
    expect(() => readTrace('missing.csv')).toThrow(/^missing.csv: .*no such file/);
  });
});

describe('the options', () => {
  it('keep places in their order', () => {
    const { places } = readOptions(['a.csv', '--place=-33.9,151.2,100', '--place=44,-87,50']);

    expect(places).toEqual([
      { lat: -33.9, lon: 151.2, radiusM: 100 },
      { lat: 44, lon: -87, radiusM: 50 },
    ]);
  });

  it.each([
    [[], 'Name one trace.'],
    [['a.csv', 'b.csv'], 'Name one trace.'],
    [['a.csv', '--until=noon'], '--until=noon: The time'],
    [['a.csv', '--until='], '--until=: The time'],
    [['a.csv', '--place=44,-87'], '--place=44,-87: Give LAT,LON,RADIUS_M.'],
    [['a.csv', '--fast'], "Unknown option '--fast'"],
  ])('%j are refused', (args, message) => {
    expect(() => readOptions(args)).toThrow(message);
  });
});
