import { moveBy, type LatLon } from '@homeport/shared';

// Port Alder is made up. It lies on farmland in Wisconsin, so its emergency number is 911.
export const TOWN_NAME = 'Port Alder';
const TOWN_CENTRE: LatLon = { lat: 44.27, lon: -87.62 };

/** A spot in the town, by its distance in metres from the centre. */
export function inTown(eastM: number, northM: number): LatLon {
  return moveBy(moveBy(TOWN_CENTRE, eastM, 90), northM, 0);
}

function line(...corners: [eastM: number, northM: number][]): LatLon[] {
  return corners.map(([eastM, northM]) => inTown(eastM, northM));
}

export const SPOTS = {
  Home: inTown(-420, -215),
  School: inTown(20, 320),
  Office: inTown(420, -20),
  Park: inTown(-200, 150),
  Gym: inTown(-780, 580),
  Marina: inTown(620, -480),
} satisfies Record<string, LatLon>;

export const STREETS: Record<string, LatLon[]> = {
  'Orchard Road': line([-2400, 600], [760, 600]),
  'School Street': line([-1200, 300], [700, 300]),
  'Main Street': line([-3000, 0], [660, 0]),
  'Mill Lane': line([-1200, -240], [640, -240]),
  'Ferry Road': line([-800, -500], [660, -500]),
  'Juniper Way': line([-1200, 900], [400, 900]),
  'Tannery Row': line([-800, -780], [400, -780]),
  'Quarry Avenue': line([-1200, -240], [-1200, 900]),
  'Birch Avenue': line([-800, -780], [-800, 900]),
  'Maple Avenue': line([-400, -2000], [-400, 900]),
  'Church Avenue': line([0, -780], [0, 2400]),
  'Anchor Avenue': line([400, -780], [400, 900]),
  'Shore Drive': line([1000, -2000], [660, -500], [640, -240], [660, 0], [760, 600], [1100, 2400]),
};

export const PARKS: LatLon[][] = [
  line([-370, 30], [-30, 30], [-30, 270], [-370, 270]),
  line([30, -750], [370, -750], [370, -530], [30, -530]),
  line([-2200, 40], [-1240, 40], [-1240, 560], [-1900, 560]),
];

export const LAKE: LatLon[] = line(
  [1900, -6000],
  [1080, -2000],
  [730, -520],
  [710, -200],
  [830, 580],
  [1180, 2400],
  [2000, 6000],
  [9000, 6000],
  [9000, -6000],
);
