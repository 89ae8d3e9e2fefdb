import { expect, test } from 'vitest';
import { listFavoriteSpots } from '.';

const FAVORITES = [
  { spotId: 'older', createdAt: '2026-03-01T00:00:00.000Z' },
  { spotId: 'newer', createdAt: '2026-03-02T00:00:00.000Z' },
];

function listFavoriteSpotIds(catalogIds) {
  const spotsById = new Map(catalogIds.map(id => [id, { id }]));
  return listFavoriteSpots(FAVORITES, spotsById).map(spot => spot.id);
}

test('the most recently added favorite is first', () => {
  expect(listFavoriteSpotIds(['older', 'newer'])).toEqual(['newer', 'older']);
});

test('a spot that was withdrawn from the catalogue is omitted', () => {
  expect(listFavoriteSpotIds(['older'])).toEqual(['older']);
});
