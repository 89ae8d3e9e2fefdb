import { compact, difference, sortBy, uniq } from 'es-toolkit';
import type { Spot } from '../catalog';
import { getDistanceKm, type Position } from '../geo';
import { localizeText, type Language } from '../language';
import type { DiveLog, MySpot } from '../records';
import type { NumberedDive } from './numbering';

const RECENT_SPOT_COUNT = 4;
const NEARBY_SPOT_COUNT = 8;
const NEARBY_RADIUS_KM = 100;

export type DiveSpot = Spot | MySpot;

/** What a log keeps of its spot. */
export type LogSpot = Pick<
  DiveLog,
  'spotId' | 'spotKind' | 'spotName' | 'countryCode'
>;

export function createLogSpot(spot: DiveSpot, language: Language): LogSpot {
  const { id: spotId, name, countryCode } = spot;
  return typeof name === 'string'
    ? { spotId, countryCode, spotKind: 'mine', spotName: name }
    : {
        spotId,
        countryCode,
        spotKind: 'catalog',
        spotName: localizeText(name, language),
      };
}

function getSpotPosition({ lat, lon }: DiveSpot): Position | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}

function listNearbySpots(spots: DiveSpot[], origin: Position): DiveSpot[] {
  const candidates = spots.flatMap(spot => {
    const position = getSpotPosition(spot);
    const distanceKm = position ? getDistanceKm(origin, position) : Infinity;
    return distanceKm <= NEARBY_RADIUS_KM ? { spot, distanceKm } : [];
  });
  return sortBy(candidates, ['distanceKm'])
    .slice(0, NEARBY_SPOT_COUNT)
    .map(({ spot }) => spot);
}

/**
 * Divides all spots into the sections of the spot picker. Without a `position`,
 * `nearby` is measured from the most recently dived spot.
 */
export function suggestSpots({
  catalogSpots,
  mySpots,
  dives,
  position,
}: {
  catalogSpots: readonly Spot[];
  mySpots: readonly MySpot[];
  dives: readonly NumberedDive[];
  position: Position | undefined;
}) {
  const spots = [...mySpots, ...catalogSpots];
  const spotsById = new Map(spots.map(spot => [spot.id, spot]));
  const divedSpots = compact(dives.map(({ log }) => spotsById.get(log.spotId)));
  const recent = uniq(divedSpots.reverse()).slice(0, RECENT_SPOT_COUNT);
  const origin = position ?? compact(recent.map(getSpotPosition))[0];
  const nearby = origin
    ? listNearbySpots(difference(spots, recent), origin)
    : [];
  const suggestedSpots = [...recent, ...nearby];
  return {
    recent,
    nearby,
    mine: difference<DiveSpot>(mySpots, suggestedSpots),
    catalog: difference<DiveSpot>(catalogSpots, suggestedSpots),
  };
}
