import { compact, sortBy } from 'es-toolkit';
import { getDistanceKm, type Position } from '../geo';
import type { DiveLog } from '../records';
import { normalizeText } from '../search';

/** Divers record a site at its mooring or its entry, and some catalogue positions are approximate. */
const MAX_SITE_DISTANCE_KM = 5;
/** A band is 5.6 km wide, so three adjacent bands cover `MAX_SITE_DISTANCE_KM`. */
const BANDS_PER_DEGREE = 20;

export type SpotFields = Pick<
  DiveLog,
  'spotId' | 'spotKind' | 'spotName' | 'countryCode'
>;

export interface IndexedSpot {
  fields: SpotFields;
  nameKeys: string[];
  position?: Position;
  /** The location that the file states, for a spot that the import creates. */
  location?: string;
}

/** Ignores case, accents, spaces and punctuation, unless the name has nothing else. */
export function createNameKey(name: string): string {
  return normalizeText(name).replaceAll(' ', '') || name;
}

/** Returns the keys of the parts of a name such as "Blue Corner, Palau". */
export function listPartKeys(text = ''): string[] {
  const parts = text.split(/[,/:()，、（）]| - /).map(part => part.trim());
  return compact(parts).map(createNameKey);
}

/** Compares locations of different precision, such as "Jeju" and "Seogwipo, Jeju". A missing one matches any. */
export function isSameLocation(first = '', second = ''): boolean {
  const firstKey = createNameKey(first);
  const secondKey = createNameKey(second);
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

export function isSameArea(first: Position, second: Position): boolean {
  return getDistanceKm(first, second) <= MAX_SITE_DISTANCE_KM;
}

function getLatitudeBand({ lat }: Position): number {
  return Math.round(lat * BANDS_PER_DEGREE);
}

/** Finds spots by id, name or position without scanning all of them. */
export function createSpotIndex<Entry extends IndexedSpot>(spots: Entry[]) {
  const spotsById = new Map<string, Entry>();
  const spotsByNameKey = new Map<string, Set<Entry>>();
  const spotsByBand = new Map<number, Set<Entry>>();

  function addToGroup<Key>(
    groups: Map<Key, Set<Entry>>,
    key: Key,
    spot: Entry,
  ) {
    groups.set(key, (groups.get(key) ?? new Set<Entry>()).add(spot));
  }

  function addSpot(spot: Entry): void {
    spotsById.set(spot.fields.spotId, spot);
    spot.nameKeys.forEach(key => addToGroup(spotsByNameKey, key, spot));
    if (spot.position) {
      addToGroup(spotsByBand, getLatitudeBand(spot.position), spot);
    }
  }

  spots.forEach(addSpot);
  return {
    addSpot,
    findById: (spotId: string) => spotsById.get(spotId),
    listByName: (nameKey: string) => [...(spotsByNameKey.get(nameKey) ?? [])],

    /** Returns the nearest spot first. */
    listNearby(position: Position, maxDistanceKm = MAX_SITE_DISTANCE_KM) {
      const band = getLatitudeBand(position);
      const candidates = [band - 1, band, band + 1]
        .flatMap(key => [...(spotsByBand.get(key) ?? [])])
        .map(spot => ({
          spot,
          distanceKm: getDistanceKm(position, spot.position!),
        }))
        .filter(({ distanceKm }) => distanceKm <= maxDistanceKm);
      return sortBy(candidates, ['distanceKm']).map(({ spot }) => spot);
    },
  };
}
