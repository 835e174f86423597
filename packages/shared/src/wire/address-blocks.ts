import { boundsOfCell, nearestWithin, type Cell } from '../cells';
import type { LatLon } from '../geo';
import { LABEL_REACH_M } from './gazetteer';

// A city's cell holds tens of thousands of addresses. It travels as blocks of text, each about
// 500 m across, so that a phone unpacks only those beside the spot that it is naming.
//
// A block has a line for each street: its name, then its marks, with tabs between them. A mark is
// "north east number", in steps from the block's corner. Names and numbers hold no tab or newline.

export const BLOCK_DEG = 0.005;
const STEP_DEG = 0.00001;

/** A house or, with an empty number, a point along the street itself. */
export interface StreetMark extends LatLon {
  street: string;
  number: string;
}

export function packBlock(block: Cell, marks: StreetMark[]): string {
  const { south, west } = boundsOfCell(block, BLOCK_DEG);
  const lines = new Map<string, string>();
  for (const { street, number, lat, lon } of marks) {
    const steps = [lat - south, lon - west].map((degrees) => Math.round(degrees / STEP_DEG));
    const mark = [...steps, number].join(' ').trimEnd();
    lines.set(street, `${lines.get(street) ?? street}\t${mark}`);
  }
  return [...lines.values()].join('\n');
}

export function unpackBlock(block: Cell, text: string): StreetMark[] {
  const { south, west } = boundsOfCell(block, BLOCK_DEG);
  return text.split('\n').flatMap((line) => {
    const [street = '', ...marks] = line.split('\t');
    return marks.map((mark) => {
      const [north, east, ...number] = mark.split(' ');
      return {
        street,
        number: number.join(' '),
        lat: south + Number(north) * STEP_DEG,
        lon: west + Number(east) * STEP_DEG,
      };
    });
  });
}

/** The nearest house if one is close enough, or else the nearest street, with no number. */
export function markNaming(at: LatLon, marks: StreetMark[]): StreetMark | undefined {
  const inReach = nearestWithin(LABEL_REACH_M.street, at, marks);
  const house = inReach.find((mark) => mark.number && mark.distanceM <= LABEL_REACH_M.house);
  return house ?? (inReach[0] && { ...inReach[0], number: '' });
}

export function addressOfMark({ number, street }: StreetMark): string {
  return `${number} ${street}`.trim();
}
