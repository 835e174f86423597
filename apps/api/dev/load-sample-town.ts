import { bearingDeg, distanceM, moveBy, type HelpKind, type LatLon } from '@homeport/shared';
import type { Database } from '../src/db/database';
import type { HelpSite, House, Street } from '../src/gazetteer/import/region';
import { saveRegion } from '../src/gazetteer/import/save-region';
import { marksAlong } from '../src/gazetteer/import/street-marks';
import { inTown, SPOTS, STREETS, TOWN_NAME } from './sample-town';

const SETBACK_M = 20;

// Numbers from 555-0100 to 555-0199 are reserved for fiction.
const HELP: HelpSite[] = [
  site('hospital', 'Port Alder General Hospital', inTown(-1500, 625), {
    phone: '+1 920 555 0110',
    hasEmergencyRoom: true,
  }),
  site('hospital', 'Lakeside Rehabilitation Center', inTown(380, -640), {
    phone: '+1 920 555 0111',
    hasEmergencyRoom: false,
    specialty: 'Rehabilitation',
  }),
  site('pharmacy', 'Main Street Pharmacy', inTown(-120, -20), { phone: '+1 920 555 0120' }),
  site('pharmacy', 'Orchard Drugs', inTown(240, 620)),
  site('fuel', 'Harbor Fuel', inTown(520, -520), { phone: '+1 920 555 0130' }),
  site('fuel', 'West End Gas', inTown(-2100, -20)),
  site('police', 'Port Alder Police Department', inTown(20, 120), { phone: '+1 920 555 0140' }),
];

function site(kind: HelpKind, name: string, at: LatLon, more: Partial<HelpSite> = {}): HelpSite {
  return { kind, name, ...at, asOf: '2027-01', ...more };
}

/** Odd numbers on the left of the street, and even ones on the right. */
function housesOn(street: Street): House[] {
  return marksAlong(street).flatMap((mark, index, marks) => {
    const next = marks[index + 1];
    if (!next) return [];
    return [-90, 90].map((turnDeg, side) => ({
      ...moveBy(mark, SETBACK_M, bearingDeg(mark, next) + turnDeg),
      street: street.name,
      number: String(2 * index + side + 1),
      town: TOWN_NAME,
    }));
  });
}

export async function loadSampleTown(db: Database): Promise<void> {
  const streets = Object.entries(STREETS).map(([name, path]) => ({ name, path }));
  const houses = streets.flatMap(housesOn);

  function withAddress<Site extends LatLon>(at: Site): Site {
    const house = houses.find((other) => distanceM(at, other) < 1.5 * SETBACK_M);
    return { ...at, address: house && `${house.number} ${house.street}, ${TOWN_NAME}` };
  }

  await saveRegion(
    db,
    { format: 'extract', name: 'sample-town', credit: 'Made-up sample data' },
    {
      towns: [{ name: TOWN_NAME, detail: 'WI, United States', population: 9000, ...inTown(0, 0) }],
      streets,
      houses,
      schools: [withAddress({ name: 'Port Alder High School', ...SPOTS.School })],
      help: HELP.map(withAddress),
    },
  );
}
