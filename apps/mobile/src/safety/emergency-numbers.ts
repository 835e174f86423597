import table from './emergency-table.json';

/** Mobile networks in most of the world put it through to the local service. */
const DEFAULT_NUMBER = '112';

interface Territory {
  name: string;
  /** One number for every service. A territory without one has `police`. */
  all?: string;
  police?: string;
  ambulance?: string;
  /** The table's sources disagree, or too few of them list the territory. */
  isUnsure?: boolean;
}

const TERRITORIES: Record<string, Territory | undefined> = table;

export interface EmergencyLine {
  /** A string, because Australia's is 000. */
  number: string;
  reaches: 'all' | 'police' | 'ambulance';
}

export interface EmergencyNumbers {
  /** Missing when the phone does not know where it is. */
  territory?: string;
  /** The main one first. */
  lines: EmergencyLine[];
}

export function emergencyNumbersOf(countryCode: string | undefined): EmergencyNumbers {
  const fallback: EmergencyLine = { number: DEFAULT_NUMBER, reaches: 'all' };
  const territory = countryCode === undefined ? undefined : TERRITORIES[countryCode];
  if (!territory) return { lines: [fallback] };

  const lines = (['all', 'police', 'ambulance'] as const).flatMap((reaches) => {
    const number = territory[reaches];
    return number === undefined ? [] : { number, reaches };
  });
  const needsFallback = territory.isUnsure && lines.every((line) => line.number !== DEFAULT_NUMBER);
  return { territory: territory.name, lines: needsFallback ? [...lines, fallback] : lines };
}

export function callLabel({ number, reaches }: EmergencyLine): string {
  return reaches === 'all' ? `Call ${number}` : `Call ${reaches} ${number}`;
}
