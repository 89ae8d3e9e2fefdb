import {
  conditionsSummarySchema,
  getConditionsView,
} from '@sumbi/models/conditions';
import { createConditions, NOW_MS } from './weather-fixtures';

const CALM_SUMMARY = conditionsSummarySchema.parse(createConditions());

export function createSpot(id, overrides = {}) {
  return {
    id,
    name: { en: id },
    aliases: [],
    countryCode: 'KR',
    regionId: id,
    regionName: { en: 'Coast' },
    lat: 33,
    lon: 126,
    difficulty: 'intermediate',
    maxDepthM: 20,
    activities: ['scuba'],
    siteTypes: ['reef'],
    entryTypes: ['boat'],
    bestMonthsNorth: [3],
    closedMonths: [],
    speciesIds: [],
    ...overrides,
  };
}

/** Conditions on Friday 6 March 2026, by default current and calm. */
export function createView(overrides = {}) {
  return getConditionsView({ ...CALM_SUMMARY, ...overrides }, NOW_MS);
}

export function createStaleView(overrides = {}) {
  return createView({ validAt: '2026-03-06T01:00:00Z', ...overrides });
}

/** A listing in March. Fields that a listing does not have belong to its spot. */
export function createListing(
  id,
  { conditions = createView(), distanceKm = null, rating = null, ...spot } = {},
) {
  return {
    spot: createSpot(id, spot),
    conditions,
    distanceKm,
    rating,
    localMonth: 3,
  };
}

export function listSpotIds(listings) {
  return listings.map(listing => listing.spot.id);
}
