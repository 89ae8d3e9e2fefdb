import { expect, test } from 'vitest';
import { createNumberedDives } from '../../../__tests__/support/dive-logs';
import { suggestSpots } from './spots';

const munseom = { id: 'kr-munseom', lat: 33.227, lon: 126.566 };
const beomseom = { id: 'kr-beomseom', lat: 33.218, lon: 126.517 };
const udo = { id: 'kr-udo', lat: 33.5, lon: 126.95 };
const blueCorner = { id: 'pw-blue-corner', lat: 7.135, lon: 134.22 };
const mySpot = { id: 'house-reef', lat: null, lon: null };

function getSuggestions(divedSpots: { id: string }[], position?: object) {
  return suggestSpots({
    catalogSpots: [udo, munseom, beomseom, blueCorner],
    mySpots: [mySpot],
    dives: createNumberedDives(divedSpots.map(({ id }) => ({ spotId: id }))),
    position,
  });
}

test('recent spots are distinct and listed newest first', () => {
  expect(getSuggestions([udo, mySpot, udo]).recent).toEqual([udo, mySpot]);
});

test('nearby spots are listed by distance from the position', () => {
  expect(getSuggestions([], { lat: 33.22, lon: 126.5 }).nearby).toEqual([
    beomseom,
    munseom,
    udo,
  ]);
});

test('without a position, the other spots are divided around the latest dive', () => {
  expect(getSuggestions([munseom])).toEqual({
    recent: [munseom],
    nearby: [beomseom, udo],
    mine: [mySpot],
    catalog: [blueCorner],
  });
});
