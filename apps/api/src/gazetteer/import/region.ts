import type { HelpPlace, LatLon, NamedSpot, StreetMark } from '@homeport/shared';

/** What a file holds, whatever its format. */
export interface Region {
  towns: Town[];
  streets: Street[];
  houses: House[];
  schools: School[];
  help: HelpSite[];
}

export interface Town extends NamedSpot {
  population: number;
  /** Part of a larger town. */
  isDistrict?: boolean;
  /** Its state and country. */
  detail?: string;
  otherNames?: string[];
}

export interface Street {
  name: string;
  path: LatLon[];
}

export interface House extends StreetMark {
  town?: string;
}

interface School extends NamedSpot {
  address?: string;
}

export interface HelpSite extends Omit<HelpPlace, 'sources'> {
  asOf?: string;
}

export function emptyRegion(): Region {
  return { towns: [], streets: [], houses: [], schools: [], help: [] };
}

/** Says what is being done, and what share of that is done. */
export type Progress = (step: string, share?: number) => void;

/** Something wrong with a file, in words for whoever is importing it. */
export class ImportError extends Error {}
