import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, renderApp, restartApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { shiftClock } from './support/shift-clock';
import {
  BLUE_HOLE,
  CAPE_KRI,
  createFixtureDevice,
  MUNSEOM,
  RICHELIEU,
} from './support/spot-fixtures';
import { createTestDevice } from './support/test-device';

function createSpotRoute(spotId) {
  return { route: { name: 'SpotDetail', params: { spotId } } };
}

async function openSpot(spotId, device = createFixtureDevice()) {
  await renderApp(device, createSpotRoute(spotId));
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('offline, a spot shows its facts from the stored catalogue', async () => {
  await openSpot(MUNSEOM.id);

  for (const text of [
    '문섬 · Jeju, South Korea',
    'Intermediate',
    '5–35 m',
    'Boat',
    'Scuba · Skin diving',
    'Wall · Rocky reef',
    'A volcanic islet with soft corals.',
    'Watch for: Surge · Boat traffic',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a spot lists its species', async () => {
  await openSpot(RICHELIEU.id);

  expect(screen.getByText('Whale shark')).toBeOnTheScreen();
});

test('a spot just south of the equator shows its true best months', async () => {
  await openSpot(CAPE_KRI.id);

  expect(screen.getByLabelText('Oct–Apr')).toBeOnTheScreen();
});

test('a spot in a closed month says so', async () => {
  shiftClock('2027-07-15T12:00Z');

  await openSpot(RICHELIEU.id);

  expect(
    screen.getByText('This spot is closed for the season (Jun–Sep).'),
  ).toBeOnTheScreen();
});

test('the coordinates can be copied', async () => {
  const device = await openSpot(MUNSEOM.id);

  await pressControl('Copy coordinates');

  expect(device.calls.copiedTexts).toEqual(['33.2274° N, 126.5676° E']);
});

test('an unconfirmed position is marked as approximate', async () => {
  await openSpot(RICHELIEU.id);

  expect(screen.getByText('Approximate position')).toBeOnTheScreen();
});

test('going back from a nearby spot returns to the first spot', async () => {
  await openSpot(BLUE_HOLE.id);
  await pressControl('Inland Sea');
  await screen.findByRole('heading', { name: 'Inland Sea' });

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Blue Hole' })).toBeOnTheScreen();
});

describe('after the maintainer edits the catalogue', () => {
  const server = setUpServerProcess();

  test('a withdrawn spot says that it is no longer listed', async () => {
    await server.callMethod(
      'pool.query',
      "UPDATE spots SET is_hidden = true WHERE id = 'is-silfra'",
    );

    await openSpot('is-silfra', createTestDevice({ serverUrl: server.url }));

    expect(
      await screen.findByText('This spot is no longer listed'),
    ).toBeOnTheScreen();
  });

  test('switching to Japanese translates the page, with English where a translation is missing', async () => {
    await server.callMethod(
      'pool.query',
      "UPDATE spots SET name = $1, description = $2 WHERE id = 'kr-munseom'",
      [{ en: 'Munseom', ja: 'ムンソム' }, { en: 'Only in English.' }],
    );
    const device = createTestDevice({ serverUrl: server.url });
    await renderApp(device, { route: { name: 'Settings' } });

    if (Platform.OS === 'ios') {
      await pressControl(/Language/);
    }
    fireEvent(screen.getByLabelText('Language'), 'valueChange', 'ja');
    await restartApp(device, createSpotRoute('kr-munseom'));

    expect(await screen.findByText('Only in English.')).toBeOnTheScreen();
    expect(screen.getByText('ムンソム')).toBeOnTheScreen();
    expect(screen.getByText('ポイントについて')).toBeOnTheScreen();
  });
});
