import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listSpotNames, openExploreList, searchSpots } from './support/explore';
import { pressControl } from './support/render-app';
import { createFixtureDevice, MUNSEOM } from './support/spot-fixtures';

async function decrementSlider(name) {
  fireEvent(await screen.findByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

test('the list starts with the nearest spot', async () => {
  await openExploreList(createFixtureDevice({ position: MUNSEOM }));

  await waitFor(() => expect(listSpotNames()[0]).toBe('Munseom'));
});

test('with location denied, the list sorts by name', async () => {
  await openExploreList(createFixtureDevice());

  expect(listSpotNames()).toEqual([
    'Blue Hole',
    'Cape Kri',
    'Inland Sea',
    'Munseom',
    'Richelieu Rock',
  ]);
});

test('the list requests the location only the first time it opens', async () => {
  const device = createFixtureDevice();
  await openExploreList(device);

  await pressControl('Show map');
  await pressControl('Show list');

  expect(device.calls.positionRequestCount).toBe(1);
});

test('sorting by distance with location denied explains why it cannot', async () => {
  await openExploreList(createFixtureDevice());

  await pressControl('Sort: Name');
  await pressControl('Nearest first', 'radio');

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
});

test('offline, a search lists the matching spots', async () => {
  await openExploreList(createFixtureDevice());

  await searchSpots('제주');

  await waitFor(() => expect(listSpotNames()).toEqual(['Munseom']));
});

test('a spot found through a species names that species', async () => {
  await openExploreList(createFixtureDevice());

  await searchSpots('고래상어');

  expect(await screen.findByText('Whale shark')).toBeOnTheScreen();
});

test('an empty result offers to clear the search and filters', async () => {
  await openExploreList(createFixtureDevice());
  await pressControl('Snorkeling');
  await searchSpots('munseom');

  await pressControl('Clear search and filters');

  await waitFor(() => expect(listSpotNames()).toHaveLength(5));
});

test('pressing the chip of an active filter removes it', async () => {
  await openExploreList(createFixtureDevice());
  await pressControl('Beginner');

  await pressControl('Remove filter: Beginner');

  await waitFor(() => expect(listSpotNames()).toHaveLength(5));
});

test('Reset in the filter sheet restores the full count', async () => {
  await openExploreList(createFixtureDevice());
  await pressControl('Beginner');
  await pressControl('Filters · 1');

  await pressControl('Reset');

  expect(await screen.findByText('Show 5 spots')).toBeOnTheScreen();
});

test("the depth range uses the user's units", async () => {
  const device = createFixtureDevice();
  device.services.locale.usesMetricSystem = false;
  await openExploreList(device);
  await pressControl('Filters');

  await decrementSlider('Max depth, to');

  expect(await screen.findByText('155 ft or less')).toBeOnTheScreen();
});
