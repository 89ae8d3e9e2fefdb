import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import bundledSpots from '../catalog/build/spots.json';
import {
  listSpotNames,
  openExploreList,
  searchSpots,
  SEOGWIPO,
} from './support/explore';
import { pressControl } from './support/render-app';
import { createTestDevice } from './support/test-device';

const SPOT_COUNT = bundledSpots.items.length;

async function decrementSlider(name) {
  fireEvent(await screen.findByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

test('the list starts with the nearest spot', async () => {
  await openExploreList(createTestDevice({ position: SEOGWIPO }));

  await waitFor(() => expect(listSpotNames()[0]).toBe('Munseom'));
});

test('with location denied, the list sorts by name', async () => {
  await openExploreList(createTestDevice());

  const names = listSpotNames();

  expect(screen.getByLabelText('Sort: Name')).toBeOnTheScreen();
  expect(names).toEqual([...names].sort((a, b) => a.localeCompare(b)));
});

test('the list requests the location only the first time it opens', async () => {
  const device = createTestDevice();
  await openExploreList(device);

  await pressControl('Show map');
  await pressControl('Show list');

  expect(device.calls.positionRequestCount).toBe(1);
});

test('sorting by distance with location denied explains why it cannot', async () => {
  await openExploreList(createTestDevice());

  await pressControl('Sort: Name');
  await pressControl('Nearest first', 'radio');

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
});

test.each([
  ['제주', 'Munseom'],
  ['ㅁㅅ', 'Munseom'],
  ['洞窟', 'Cape Maeda Blue Cave'],
  ['ｹﾗﾏ', 'Kuroshima Twin Rock'],
])('offline, "%s" finds %s', async (query, expected) => {
  await openExploreList(createTestDevice({ position: SEOGWIPO }));

  await searchSpots(query);

  await screen.findByLabelText('Sort: Best match');
  expect(listSpotNames()).toContain(expected);
});

test('a spot found through a species names that species', async () => {
  await openExploreList(createTestDevice());

  await searchSpots('고래상어');

  expect(await screen.findAllByText('Whale shark')).not.toEqual([]);
});

test('an empty result offers to clear the search and filters', async () => {
  await openExploreList(createTestDevice());
  await pressControl('Snorkeling');
  await searchSpots('thistlegorm');

  await pressControl('Clear search and filters');

  expect(await screen.findByText(String(SPOT_COUNT))).toBeOnTheScreen();
});

test('pressing the chip of an active filter removes it', async () => {
  await openExploreList(createTestDevice());
  await pressControl('Beginner');

  await pressControl('Remove filter: Beginner');

  expect(await screen.findByText(String(SPOT_COUNT))).toBeOnTheScreen();
});

test('Reset in the filter sheet restores the full count', async () => {
  await openExploreList(createTestDevice());
  await pressControl('Beginner');
  await pressControl('Filters · 1');

  await pressControl('Reset');

  expect(await screen.findByText(`Show ${SPOT_COUNT} spots`)).toBeOnTheScreen();
});

test("the depth range uses the user's units", async () => {
  const device = createTestDevice();
  device.services.locale.usesMetricSystem = false;
  await openExploreList(device);
  await pressControl('Filters');

  await decrementSlider('Maximum depth, to');

  expect(await screen.findByText('155 ft or less')).toBeOnTheScreen();
});
