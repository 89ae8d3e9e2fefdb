import { screen, waitFor } from '@testing-library/react-native';
import bundledSpots from '../catalog/build/spots.json';
import {
  getMapRegion,
  listSpotNames,
  panMap,
  searchSpots,
} from './support/explore';
import { startFakeServer } from './support/fake-server';
import { pressControl, renderApp, restartApp } from './support/render-app';
import {
  BLUE_HOLE,
  CAPE_KRI,
  createFixtureDevice,
  MUNSEOM,
} from './support/spot-fixtures';
import { createTestDevice } from './support/test-device';

const SEOUL = { lat: 37.57, lon: 126.98 };

test('a pin opens Spot Detail, and going back keeps the region', async () => {
  await renderApp(createFixtureDevice());
  const region = await panMap(CAPE_KRI, 1);

  await pressControl(/^Cape Kri/);
  await screen.findByRole('heading', { name: /^Cape Kri/ });
  await pressControl('Back');

  expect(getMapRegion()).toEqual(region);
});

test('pressing a cluster zooms in on its spots', async () => {
  const neighbor = { ...MUNSEOM, id: 'neighbor', lon: MUNSEOM.lon + 0.1 };
  await renderApp(createFixtureDevice({ spots: [MUNSEOM, neighbor] }));
  await panMap(MUNSEOM, 6);

  await pressControl(/^Group of/);

  expect(getMapRegion().lonDelta).toBeLessThan(1);
});

test('spots too close to separate open from a short list', async () => {
  await renderApp(createFixtureDevice());
  await panMap(BLUE_HOLE, 0.02);

  await pressControl('Group of 2 spots');
  await pressControl(/Inland Sea/);

  expect(
    await screen.findByRole('heading', { name: 'Inland Sea' }),
  ).toBeOnTheScreen();
});

test('a search moves the map to its results', async () => {
  await renderApp(createFixtureDevice());

  await searchSpots('richelieu');

  await waitFor(() => expect(getMapRegion().lon).toBeCloseTo(98.022));
  expect(screen.getByTestId('map-marker')).toHaveAccessibleName(
    'Richelieu Rock, No score',
  );
});

test('a filter removes pins without moving the map', async () => {
  await renderApp(createFixtureDevice());
  const region = await panMap(MUNSEOM, 0.01);
  screen.getByRole('button', { name: /^Munseom/ });

  await pressControl('Beginner');

  await waitFor(() =>
    expect(screen.queryByLabelText(/^Munseom/)).not.toBeOnTheScreen(),
  );
  expect(getMapRegion()).toEqual(region);
});

test('the map opens on the last viewed region', async () => {
  const device = createFixtureDevice();
  await renderApp(device);
  const region = await panMap(CAPE_KRI, 1);

  await restartApp(device);

  expect(getMapRegion()).toEqual(region);
});

test('opening the map does not request the location', async () => {
  const device = createFixtureDevice({ position: SEOUL });

  await renderApp(device);

  expect(device.calls.positionRequestCount).toBe(0);
});

test('the locate button centres the map on the user', async () => {
  await renderApp(createFixtureDevice({ position: SEOUL }));
  await panMap(CAPE_KRI, 1);

  await pressControl('Show my location');

  expect(getMapRegion()).toMatchObject(SEOUL);
});

test('a position that the list requested does not undo a pan', async () => {
  await renderApp(createFixtureDevice({ position: SEOUL }));
  const region = await panMap(CAPE_KRI, 1);

  await pressControl('Show list');
  await pressControl('Show map');

  expect(getMapRegion()).toEqual(region);
});

test('with location denied, the locate button links to Settings', async () => {
  const device = createFixtureDevice();
  await renderApp(device);

  await pressControl('Show my location');
  await pressControl('Open Settings');

  expect(device.calls.systemSettingsOpenCount).toBe(1);
});

test('a build without a map opens on the list', async () => {
  await renderApp(createFixtureDevice(), {
    nativeComponents: { MapView: undefined },
  });

  await waitFor(() => expect(listSpotNames()).not.toEqual([]));
  expect(screen.queryByLabelText('Show map')).not.toBeOnTheScreen();
});

describe('on a first launch with a server that never answers', () => {
  let server;
  beforeAll(async () => {
    server = await startFakeServer(() => {});
  });
  afterAll(() => server.close());

  test('the map shows pins', async () => {
    await renderApp(createTestDevice({ serverUrl: server.url }));

    await searchSpots('thistlegorm');

    expect(
      await screen.findByLabelText('SS Thistlegorm, No score'),
    ).toBeOnTheScreen();
  });

  test('the list has the whole catalogue', async () => {
    await renderApp(createTestDevice({ serverUrl: server.url }));

    await pressControl('Show list');

    expect(
      screen.getByText(String(bundledSpots.items.length)),
    ).toBeOnTheScreen();
  });
});
