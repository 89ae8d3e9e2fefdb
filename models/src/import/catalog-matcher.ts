import { compact } from 'es-toolkit';
import type { Spot } from '../catalog';
import type { Position } from '../geo';
import { localizeText, type Language, type LocalizedText } from '../language';
import type { ImportedSite } from './entry';
import {
  createNameKey,
  createSpotIndex,
  isSameLocation,
  listPartKeys,
  type SpotFields,
} from './spot-index';

/** A shorter name, such as "Reef", is a part of too many names. */
const MIN_PARTIAL_NAME_LENGTH = 6;

export interface CatalogContext {
  catalogSpots: readonly Spot[];
  countryNames: Record<string, LocalizedText>;
  /** The language of the spot names that logs keep. */
  language: Language;
}

function listNameKeys(name: LocalizedText): string[] {
  return compact(Object.values(name)).map(createNameKey);
}

function findOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

export function createCatalogMatcher({
  catalogSpots,
  countryNames,
  language,
}: CatalogContext) {
  const index = createSpotIndex(
    catalogSpots.map(spot => ({
      spot,
      position: spot,
      nameKeys: listNameKeys(spot.name),
      fields: {
        spotId: spot.id,
        spotKind: 'catalog' as const,
        spotName: localizeText(spot.name, language),
        countryCode: spot.countryCode,
      },
    })),
  );
  const countryCodesByKey = new Map(
    Object.entries(countryNames).flatMap(([code, name]) =>
      listNameKeys(name).map(key => [key, code] as const),
    ),
  );

  /** Aliases include towns and reefs that several spots share, so only an unambiguous one matches. */
  function findNearPosition(name: string, position: Position) {
    const partKeys = listPartKeys(name);
    const keys = [createNameKey(name), ...partKeys];
    const [siteKey = ''] = partKeys;
    const candidates = index.listNearby(position);
    return (
      candidates.find(({ nameKeys }) =>
        nameKeys.some(key => keys.includes(key)),
      ) ??
      findOnlyItem(
        candidates.filter(
          ({ spot, nameKeys }) =>
            spot.aliases.map(createNameKey).includes(siteKey) ||
            (siteKey.length >= MIN_PARTIAL_NAME_LENGTH &&
              nameKeys.some(key => key.includes(siteKey))),
        ),
      )
    );
  }

  /** The other parts of `name` must be the spot's region, country or aliases. */
  function findByName(name: string, countryCode: string | undefined) {
    const partKeys = listPartKeys(name);
    const exactMatches = index.listByName(createNameKey(name));
    const partMatches = partKeys
      .flatMap(index.listByName)
      .filter(({ spot, nameKeys }) => {
        const spotKeys = [
          ...nameKeys,
          ...listNameKeys(spot.regionName),
          ...spot.aliases.map(createNameKey),
        ];
        return partKeys.every(
          key =>
            spotKeys.includes(key) ||
            countryCodesByKey.get(key) === spot.countryCode,
        );
      });
    return findOnlyItem(
      (exactMatches.length > 0 ? exactMatches : partMatches).filter(
        ({ spot }) => !countryCode || spot.countryCode === countryCode,
      ),
    );
  }

  function isInLocation(spot: Spot, location: string | undefined): boolean {
    const names = [spot.name, spot.regionName, countryNames[spot.countryCode]];
    return compact(names)
      .flatMap(listNameKeys)
      .concat(spot.aliases)
      .some(name => isSameLocation(name, location));
  }

  return {
    index,

    /** Finds the country in a location such as "Wied iz-Zurrieq, Malta", or one that is only a country code. */
    findStatedCountry(location = ''): string | undefined {
      return Object.hasOwn(countryNames, location)
        ? location
        : listPartKeys(location)
            .map(key => countryCodesByKey.get(key))
            .findLast(Boolean);
    },

    findSpot(
      { name = '', location, position }: ImportedSite,
      countryCode: string | undefined,
    ): SpotFields | undefined {
      if (position) {
        return findNearPosition(name, position)?.fields;
      }
      const match = findByName(name, countryCode);
      return match && (countryCode || isInLocation(match.spot, location))
        ? match.fields
        : undefined;
    },
  };
}
