import { DAY_MS, HOUR_MS } from '@homeport/shared';
import { describe, expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../../dev/stand-ins/storage';
import { createStores } from '../store/stores';
import { createHistory } from './history';

const point = (hour, extra = {}) => ({
  id: `${hour}`,
  ts: hour * HOUR_MS,
  lat: hour,
  accuracyM: 10,
  ...extra,
});
const hoursOf = (positions) => positions.map(({ ts }) => ts / HOUR_MS);

function historyOf(points) {
  const storage = createMemoryStorage();
  const history = createHistory(createStores(storage));
  history.add('family', 'ben', points);
  return { storage, history, all: () => history.read('family', 'ben', 0, 5 * DAY_MS) };
}

describe('reading around a day', () => {
  it('reaches over days of silence to the points on either side', () => {
    const { history } = historyOf([1, 2, 110, 111].map((hour) => point(hour)));

    expect(hoursOf(history.readAround('family', 'ben', 2 * DAY_MS, 3 * DAY_MS))).toEqual([2, 110]);
  });

  it('takes as many reads after 30 days as after 3', () => {
    const readsAfter = (days) => {
      const { storage, history } = historyOf(
        Array.from({ length: days * 24 }, (_, hour) => point(hour)),
      );
      const get = vi.spyOn(storage, 'get');
      history.readAround('family', 'ben', (days - 1) * DAY_MS, days * DAY_MS);
      return get.mock.calls.length;
    };

    expect(readsAfter(30)).toBe(readsAfter(3));
  });
});

describe('deleting', () => {
  it('leaves no chunk of a member whose points are all old', () => {
    const { storage, history } = historyOf([point(1), point(30)]);

    history.deleteBefore('family', 40 * HOUR_MS);

    expect(storage.keys().filter((key) => key.includes('/points/'))).toEqual([]);
  });

  it('starts a stay that spans the cut again at the cut', () => {
    const { history, all } = historyOf([point(1), point(21), point(31.5)]);

    history.deleteBefore('family', 23 * HOUR_MS);

    expect(all()).toMatchObject([{ lat: 21, ts: 23 * HOUR_MS }, { lat: 31.5 }]);
  });

  it('carries no stay into a pause', () => {
    const { history, all } = historyOf([point(21), point(31.5, { isAfterGap: true })]);

    history.deleteBefore('family', 23 * HOUR_MS);

    expect(hoursOf(all())).toEqual([31.5]);
  });
});
