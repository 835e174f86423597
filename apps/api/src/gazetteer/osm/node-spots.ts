import type { LatLon } from '@homeport/shared';

export interface NodeSpots {
  /** Ignores a node that is not wanted. */
  set(id: number, at: LatLon): void;
  get(id: number): LatLon | undefined;
}

/** Where the wanted nodes are. A Map would take far more memory, and stops at 16 million. */
export function createNodeSpots(wanted: number[][]): NodeSpots {
  const ids = joined(wanted).sort();
  const lats = new Float64Array(ids.length).fill(NaN);
  const lons = new Float64Array(ids.length);

  function indexOf(id: number): number | undefined {
    let [low, high] = [0, ids.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (Number(ids[middle]) < id) low = middle + 1;
      else high = middle;
    }
    return ids[low] === id ? low : undefined;
  }

  return {
    set(id, { lat, lon }) {
      const index = indexOf(id);
      if (index === undefined) return;
      lats[index] = lat;
      lons[index] = lon;
    },

    get(id) {
      const index = indexOf(id);
      if (index === undefined || Number.isNaN(lats[index])) return undefined;
      return { lat: Number(lats[index]), lon: Number(lons[index]) };
    },
  };
}

function joined(lists: number[][]): Float64Array {
  const all = new Float64Array(lists.reduce((count, list) => count + list.length, 0));
  let filled = 0;
  for (const list of lists) {
    all.set(list, filled);
    filled += list.length;
  }
  return all;
}
