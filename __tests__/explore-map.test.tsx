import { screen, waitFor } from '@testing-library/react-native';
import bundledSpots from '../catalog/build/spots.json';
import {
  getMapRegion,
  listSpotNames,
  panMap,
  searchSpots,
  SEOGWIPO,
} from './support/explore';
import { startFakeServer } from './support/fake-server';
import { pressControl, renderApp, restartApp } from './support/render-app';
import { createTestDevice } from './support/test-device';

const SILFRA = { lat: 64.25, lon: -21.12 };
const GOZO = { lat: 36.0531, lon: 14.1887 };

test('a pin opens Spot Detail, and going back keeps the region', async () => {
  await renderApp(createTestDevice());
  const region = await panMap(SILFRA, 1);

  await pressControl(/^Silfra/);
  await screen.findByRole('heading', { name: /^Silfra/ });
  await pressControl('Back');

  expect(getMapRegion()).toEqual(region);
});

test('pressing a cluster zooms in on its spots', async () => {
  await renderApp(createTestDevice());
  await panMap({ lat: 7.3, lon: 151.8 }, 6);

  await pressControl(/^Group of/);

  expect(getMapRegion().lonDelta).toBeLessThan(1);
});

test('spots too close to separate open from a short list', async () => {
  await renderApp(createTestDevice());
  await panMap(GOZO, 0.02);

  await pressControl('Group of 2 spots');
  await pressControl(/Inland Sea Tunnel/);

  expect(
    await screen.findByRole('heading', { name: 'Inland Sea Tunnel' }),
  ).toBeOnTheScreen();
});

test('a search moves the map to its results and hides the other spots', async () => {
  await renderApp(createTestDevice());

  await searchSpots('thistlegorm');

  await screen.findByRole('button', { name: /^SS Thistlegorm/ });
  expect(screen.getAllByTestId('map-marker')).toHaveLength(1);
  expect(getMapRegion().lon).toBeCloseTo(33.92);
});

test('a filter removes pins without moving the map', async () => {
  await renderApp(createTestDevice());
  const region = await panMap(SEOGWIPO, 0.01);
  screen.getByRole('button', { name: /^Munseom/ });

  await pressControl('Beginner');

  await waitFor(() =>
    expect(screen.queryByLabelText(/^Munseom/)).not.toBeOnTheScreen(),
  );
  expect(getMapRegion()).toEqual(region);
});

test('the map opens on the last viewed region', async () => {
  const device = createTestDevice();
  await renderApp(device);
  const region = await panMap(SILFRA, 1);

  await restartApp(device);

  expect(getMapRegion()).toEqual(region);
});

test('opening the map does not request the location', async () => {
  const device = createTestDevice({ position: SEOGWIPO });

  await renderApp(device);

  expect(device.calls.positionRequestCount).toBe(0);
});

test('the locate button centres the map on the user', async () => {
  await renderApp(createTestDevice({ position: SEOGWIPO }));
  await panMap(SILFRA, 1);

  await pressControl('Show my location');

  expect(getMapRegion()).toMatchObject(SEOGWIPO);
});

test('a position that the list requested does not undo a pan', async () => {
  await renderApp(createTestDevice({ position: SEOGWIPO }));
  const region = await panMap(SILFRA, 1);

  await pressControl('Show list');
  await pressControl('Show map');

  expect(getMapRegion()).toEqual(region);
});

test('with location denied, the locate button links to Settings', async () => {
  const device = createTestDevice();
  await renderApp(device);

  await pressControl('Show my location');
  await pressControl('Open Settings');

  expect(device.calls.systemSettingsOpenCount).toBe(1);
});

test('a build without a map opens on the list', async () => {
  await renderApp(createTestDevice(), {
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

    await panMap(SEOGWIPO, 0.01);

    expect(screen.getByLabelText('Munseom, No score')).toBeOnTheScreen();
  });

  test('the list has the whole catalogue', async () => {
    await renderApp(createTestDevice({ serverUrl: server.url }));

    await pressControl('Show list');

    expect(
      screen.getByText(String(bundledSpots.items.length)),
    ).toBeOnTheScreen();
  });
});
