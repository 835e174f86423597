import { distanceM, type HelpKind, type HelpPlace } from '@homeport/shared';
import { createGrid } from './grid';
import { standardWords } from './words';

const GRID_DEG = 0.005;
const SITE_WIDTH_M: Record<HelpKind, number> = {
  hospital: 400,
  police: 150,
  pharmacy: 60,
  fuel: 60,
};
const ALIKE_SHARE_OF_WORDS = 0.75;

/**
 * One site is often a point and a building, and in a list as well. The first to speak of it
 * is believed, and the others fill in what it leaves out.
 */
export function mergeHelp(places: HelpPlace[]): HelpPlace[] {
  const merged: HelpPlace[] = [];
  const grid = createGrid<HelpPlace>(GRID_DEG);
  for (const place of places) {
    const site = grid.reaching(place).find((other) => isSameSite(other, place));
    if (site) {
      fillIn(site, place);
      continue;
    }
    const fresh = { ...place };
    merged.push(fresh);
    grid.add(fresh, SITE_WIDTH_M[place.kind]);
  }
  return merged;
}

/** The less that two places have in common, the closer they must be. */
function isSameSite(a: HelpPlace, b: HelpPlace): boolean {
  if (a.kind !== b.kind) return false;
  const widthsApart = distanceM(a, b) / SITE_WIDTH_M[a.kind];
  if (widthsApart > 1) return false;
  if (!a.name || !b.name) return widthsApart <= 0.5;
  if (areAlike(a.name, b.name) && a.specialty === b.specialty) return true;
  if (a.phone && b.phone) return lastDigits(a.phone) === lastDigits(b.phone);
  return widthsApart <= 0.25 && a.specialty === b.specialty;
}

function areAlike(oneName: string, otherName: string): boolean {
  const one = new Set(standardWords(oneName));
  const other = new Set(standardWords(otherName));
  const shared = [...one].filter((word) => other.has(word));
  return shared.length >= ALIKE_SHARE_OF_WORDS * Math.min(one.size, other.size);
}

/** Enough to compare numbers with and without their country's code. */
function lastDigits(phone: string): string {
  return phone.replace(/\D/g, '').slice(-7);
}

function fillIn(site: HelpPlace, other: HelpPlace): void {
  site.name ??= other.name;
  if (!site.address || site.address.startsWith('Near '))
    site.address = other.address ?? site.address;
  site.phone ??= other.phone;
  site.hasEmergencyRoom ??= other.hasEmergencyRoom;
  site.specialty ??= other.specialty;
  site.sources = [...new Set([...site.sources, ...other.sources])];
}
