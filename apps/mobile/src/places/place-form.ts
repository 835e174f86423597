import type { LatLon } from '@homeport/shared';
import { phoneTimeZone } from './due-times';
import { Place } from './place';

const USUAL_RADIUS_M = 100;
const WEEKDAYS = [1, 2, 3, 4, 5];
const TYPED_TIME = /^(\d{1,2}?)[:.h]?([0-5]\d)?(?:([ap])\.?(?:m\.?)?)?$/;

const Details = Place.omit({ lat: true, lon: true });

/** A place as it is typed. */
export interface PlaceForm extends Omit<Place, 'lat' | 'lon' | 'arriveBy'> {
  pin?: LatLon;
  hasArriveBy: boolean;
  memberId?: string;
  time: string;
  days: number[];
  timeZone: string;
}

export type PlaceErrors = Partial<Record<keyof PlaceForm, string>>;

export function blankForm(id: string, name: string): PlaceForm {
  return {
    id,
    name,
    radiusM: USUAL_RADIUS_M,
    note: '',
    alertArrive: true,
    alertLeave: true,
    hasArriveBy: false,
    time: '',
    days: WEEKDAYS,
    timeZone: phoneTimeZone(),
  };
}

export function formOf({ lat, lon, arriveBy, ...rest }: Place): PlaceForm {
  const pin = { lat, lon };
  return {
    ...blankForm(rest.id, rest.name),
    ...rest,
    ...arriveBy,
    pin,
    hasArriveBy: Boolean(arriveBy),
  };
}

/** Gives `HH:mm` for "8:30", "830", "8.30 pm", "20h30" and the like. */
export function readTime(typed: string): string | undefined {
  const match = TYPED_TIME.exec(typed.toLowerCase().replace(/\s/g, ''));
  if (!match) return undefined;
  const [, digits, minute = '00', half] = match;
  const typedHour = Number(digits);
  if (typedHour > (half ? 12 : 23)) return undefined;
  const afternoon = half === 'p' ? 12 : 0;
  const hour = half ? (typedHour % 12) + afternoon : typedHour;
  return `${String(hour).padStart(2, '0')}:${minute}`;
}

export function readForm(form: PlaceForm): { place?: Place; errors: PlaceErrors } {
  const { pin, hasArriveBy, memberId, time, days, timeZone, ...rest } = form;
  const arriveBy = hasArriveBy ? { memberId, time: readTime(time), days, timeZone } : undefined;
  const { data: details, error } = Details.safeParse({ ...rest, arriveBy });
  const problems = error?.issues.map(({ path, message }) => [path.at(-1), message]) ?? [];
  if (!pin) problems.push(['pin', 'Search for the address, or tap the map.']);
  return { place: details && pin && { ...details, ...pin }, errors: Object.fromEntries(problems) };
}
