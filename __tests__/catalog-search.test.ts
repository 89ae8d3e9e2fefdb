import { createSpotSearchIndex, matchSpots } from '@sumbi/models/explore';
import { expect, test } from 'vitest';
import bundledSpecies from '../catalog/build/species.json';
import bundledSpots from '../catalog/build/spots.json';
import { COUNTRY_NAMES } from '../services/country-names';

const index = createSpotSearchIndex(bundledSpots.items, bundledSpecies.items, {
  countryNames: COUNTRY_NAMES,
  getSiteTypeName: siteType => siteType,
});

test.each([
  ['jeju', 'kr-munseom'],
  ['제주', 'kr-munseom'],
  ['제주도 다이빙', 'kr-munseom'],
  ['서귀포', 'kr-munseom'],
  ['문서', 'kr-munseom'],
  ['ㅁㅅ', 'kr-munseom'],
  ['洞窟', 'jp-cape-maeda-blue-cave'],
  ['おきなわ', 'jp-cape-maeda-blue-cave'],
  ['沖縄シュノーケル', 'jp-cape-maeda-blue-cave'],
  ['冲绳浮潜', 'jp-cape-maeda-blue-cave'],
  ['okinawa snorkel', 'jp-cape-maeda-blue-cave'],
  ['red sea wrecks', 'eg-thistlegorm'],
])('"%s" finds the spot %s', (query, expectedSpotId) => {
  const spots = [...matchSpots(index, query).ranksBySpot.keys()];

  expect(spots.map(spot => spot.id)).toContain(expectedSpotId);
});

test.each([
  ['けらま', 'jp-kerama-islands'],
  ['ｹﾗﾏ', 'jp-kerama-islands'],
  ['石垣島', 'jp-yaeyama-islands'],
  ['垦丁', 'tw-kenting'],
  ['墾丁', 'tw-kenting'],
  ['仙本那', 'my-sipadan'],
  ['curacao', 'cw-willemstad'],
  ['maldives manta', 'mv-baa-atoll'],
  ['만타', 'mv-baa-atoll'],
])('"%s" finds a spot in the region %s', (query, expectedRegionId) => {
  const spots = [...matchSpots(index, query).ranksBySpot.keys()];

  expect(spots.map(spot => spot.regionId)).toContain(expectedRegionId);
});
