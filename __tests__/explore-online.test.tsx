import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import bundledSpots from '../catalog/build/spots.json';
import { listSpotNames, openExploreList, searchSpots } from './support/explore';
import { startFakeWeatherServer } from './support/fake-weather-server';
import { pressControl, renderApp, restartApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { createTestDevice } from './support/test-device';

const MUNSEOM = bundledSpots.items.find(spot => spot.id === 'kr-munseom');
const ULAANBAATAR = { lat: 47.92, lon: 106.92 };

let weatherServer;
const server = setUpServerProcess({
  async getEnvironment() {
    weatherServer = await startFakeWeatherServer();
    weatherServer.setValues({ wave_height: 1.5, wind_speed_10m: 7 });
    return weatherServer.environment;
  },
});
beforeAll(() => server.callMethod('conditionsService.refreshDueSpots'));
afterAll(() => weatherServer.close());

function createOnlineDevice(position) {
  return createTestDevice({ serverUrl: server.url, position });
}

async function openRecommendations(position) {
  await renderApp(createOnlineDevice(position));
  await pressControl('Today');
  await screen.findByText('Best right now');
}

test('a guest who filters to snorkeling and beginner sees only such spots, with their conditions', async () => {
  const expectedNames = bundledSpots.items
    .filter(spot => spot.difficulty === 'beginner')
    .filter(spot => spot.activities.includes('snorkel'))
    .map(spot => spot.name.en);
  await openExploreList(createOnlineDevice(MUNSEOM));

  await pressControl('Filters');
  await pressControl('Snorkeling', 'checkbox');
  await pressControl('Beginner', 'checkbox');
  await pressControl(`Show ${expectedNames.length} spots`);

  const scores = await screen.findAllByLabelText('Score 69, Good');
  expect(expectedNames).toEqual(expect.arrayContaining(listSpotNames()));
  expect(scores).toHaveLength(listSpotNames().length);
});

test('a pin shows the live score', async () => {
  await renderApp(createOnlineDevice());

  await searchSpots('thistlegorm');

  expect(
    await screen.findByLabelText('SS Thistlegorm, Score 69, Good'),
  ).toBeOnTheScreen();
});

test("a row shows the spot's facts, conditions and warning", async () => {
  await server.callMethod(
    'pool.query',
    "UPDATE spots SET difficulty = 'advanced', min_depth_m = 5, max_depth_m = 35 WHERE id = $1",
    [MUNSEOM.id],
  );

  await openExploreList(
    createOnlineDevice({ ...MUNSEOM, lat: MUNSEOM.lat + 0.0045 }),
  );

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Munseom' })).toHaveTextContent(
      /69Good.*Jeju, South Korea.*Advanced · 5–35 m.*0\.5 km.*26 °C.*1\.5 m.*High waves/,
    ),
  );
});

test('offline, the map says how old its scores are', async () => {
  const device = createOnlineDevice();
  await openExploreList(device);
  await screen.findAllByLabelText('Score 69, Good');

  act(() => device.setNetwork({ isOnline: false }));
  await restartApp(device);

  expect(
    await screen.findByText(/^No connection\. Scores as of/),
  ).toBeOnTheScreen();
});

describe('Today', () => {
  test('equal scores list the nearest spot first', async () => {
    await openRecommendations(MUNSEOM);

    await waitFor(() => expect(listSpotNames()[0]).toBe('Munseom'));
  });

  test('a row gives the reason for its score', async () => {
    await openRecommendations(MUNSEOM);

    expect(
      await screen.findByRole('button', { name: 'Munseom' }),
    ).toHaveTextContent(/High waves make the surface rough/);
  });

  test('choosing another day ranks that day', async () => {
    await openRecommendations(MUNSEOM);

    await userEvent.press(screen.getAllByRole('radio')[2]);

    expect(await screen.findByText(/^Best on /)).toBeOnTheScreen();
  });

  test('a spot recommended for another day opens on that day', async () => {
    await openRecommendations(MUNSEOM);
    await userEvent.press(screen.getAllByRole('radio')[3]);
    const title = await screen.findByText(/^Best on /);
    const expectedDate = title.props.children.replace('Best on ', '');

    await pressControl('Munseom');

    expect(
      await screen.findByRole('heading', { name: expectedDate }),
    ).toBeOnTheScreen();
  });

  test('the search of Explore can restrict the ranking', async () => {
    await renderApp(createOnlineDevice());
    await searchSpots('thistlegorm');
    await pressControl('Today');

    await pressControl('Only: thistlegorm', 'checkbox');

    await waitFor(() => expect(listSpotNames()).toEqual(['SS Thistlegorm']));
  });

  test('it explains a ranking in which no spot has a score', async () => {
    await renderApp(createOnlineDevice());
    await searchSpots('silfra');
    await pressControl('Today');

    await pressControl('Only: silfra', 'checkbox');

    expect(await screen.findByText('No spot to recommend')).toBeOnTheScreen();
  });

  test('with location denied, the ranking is worldwide', async () => {
    await openRecommendations(undefined);

    expect(screen.getByRole('radio', { name: 'Worldwide' })).toBeChecked();
  });

  test('far from every spot, it says that the ranking is worldwide', async () => {
    await openRecommendations(ULAANBAATAR);

    expect(screen.getByText(/these are the best worldwide/)).toBeOnTheScreen();
  });
});
