import { memoize } from 'es-toolkit';
import { z } from 'zod';
import type { Position } from '../geo';
import { MAX_NAME_LENGTH, mySpotSchema, type MySpot } from '../records';
import { createCatalogMatcher, type CatalogContext } from './catalog-matcher';
import {
  createPosition,
  truncateText,
  type ImportedDive,
  type ImportedSite,
} from './entry';
import {
  createNameKey,
  createSpotIndex,
  isSameArea,
  isSameLocation,
  type IndexedSpot,
  type SpotFields,
} from './spot-index';

/** A site without a name is a known spot only if it is this close to it. */
const MAX_UNNAMED_DISTANCE_KM = 0.2;

const mySpotIdSchema = z.uuid();

export interface SiteContext extends CatalogContext {
  mySpots: readonly MySpot[];
  now: Date;
  /** The name of the My Spot for dives without a site. */
  unknownSpotName: string;
  /** Returns the name of a site that has only a position. */
  formatCoordinates(position: Position): string;
  findCountryCode(position: Position): string | null;
  createUuid(): string;
}

function convertToIndexedSpot(spot: MySpot): IndexedSpot {
  return {
    fields: {
      spotId: spot.id,
      spotKind: 'mine',
      spotName: spot.name,
      countryCode: spot.countryCode,
    },
    nameKeys: [createNameKey(spot.name)],
    position: createPosition(spot.lat ?? undefined, spot.lon ?? undefined),
  };
}

/** Assigns each dive a My Spot or a catalogue spot. `newSpots` collects the My Spots that must be created. */
export function createSiteMatcher(context: SiteContext) {
  const catalog = createCatalogMatcher(context);
  const mySpots = createSpotIndex(context.mySpots.map(convertToIndexedSpot));
  const newSpots: MySpot[] = [];

  function createSpot(
    name: string,
    { position, location = '' }: ImportedSite,
    countryCode: string | null = null,
  ): IndexedSpot {
    const spot = mySpotSchema.parse({
      id: context.createUuid(),
      name,
      ...position,
      countryCode,
      // A My Spot has no field for its region.
      notes: location === name ? null : truncateText(location, MAX_NAME_LENGTH),
      createdAt: context.now.toISOString(),
      updatedAt: context.now.toISOString(),
    });
    newSpots.push(spot);
    return { ...convertToIndexedSpot(spot), location };
  }

  function findMySpot(
    name: string,
    { position, location }: ImportedSite = {},
    countryCode?: string | null,
  ): SpotFields | undefined {
    function isSameSite(spot: IndexedSpot): boolean {
      if (position && spot.position) {
        return isSameArea(position, spot.position);
      }
      const isSameCountry =
        !countryCode ||
        (spot.fields.countryCode ?? countryCode) === countryCode;
      return isSameCountry && isSameLocation(location, spot.location);
    }
    return mySpots.listByName(createNameKey(name)).find(isSameSite)?.fields;
  }

  function findUnnamedSpot(position?: Position): SpotFields | undefined {
    if (!position) {
      return findMySpot(context.unknownSpotName);
    }
    return (
      mySpots.listNearby(position, MAX_UNNAMED_DISTANCE_KM)[0] ??
      catalog.index.listNearby(position, MAX_UNNAMED_DISTANCE_KM)[0]
    )?.fields;
  }

  function getSpotName({ site }: ImportedDive): string {
    if (site.name) {
      return truncateText(site.name, MAX_NAME_LENGTH);
    }
    return site.position
      ? context.formatCoordinates(site.position)
      : context.unknownSpotName;
  }

  function matchForeignSite(dive: ImportedDive): SpotFields {
    const { position, location } = dive.site;
    const name = getSpotName(dive);
    const statedCountry = dive.site.name && catalog.findStatedCountry(location);
    const match = dive.site.name
      ? findMySpot(name, dive.site, statedCountry) ??
        catalog.findSpot(dive.site, statedCountry)
      : findUnnamedSpot(position);
    if (match) {
      return match;
    }
    const countryCode =
      statedCountry ?? (position && context.findCountryCode(position));
    const spot = createSpot(name, dive.site, countryCode);
    mySpots.addSpot(spot);
    return spot.fields;
  }

  /** Keeps the exported name and country. Only the id of a My Spot can change. */
  function restoreExportedSite(dive: ImportedDive, spotId: string): SpotFields {
    const { position } = dive.site;
    const spotName = getSpotName(dive);
    const countryCode = dive.identity?.countryCode ?? null;
    if (!mySpotIdSchema.safeParse(spotId).success) {
      return { spotId, spotKind: 'catalog', spotName, countryCode };
    }
    // A new spot is not indexed, so that two exported spots with one name stay apart.
    const fields =
      mySpots.findById(spotId)?.fields ??
      findMySpot(spotName, { position }, countryCode) ??
      createSpot(spotName, { position }, countryCode).fields;
    return { ...fields, spotName, countryCode };
  }

  const matchSite = memoize(
    (dive: ImportedDive) =>
      dive.identity?.spotId
        ? restoreExportedSite(dive, dive.identity.spotId)
        : matchForeignSite(dive),
    {
      getCacheKey: ({ site, identity }) =>
        JSON.stringify([site, identity?.spotId, identity?.countryCode]),
    },
  );

  return { matchSite, newSpots };
}
