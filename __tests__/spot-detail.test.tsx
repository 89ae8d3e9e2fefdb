import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, renderApp, restartApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { shiftClock } from './support/shift-clock';
import { createTestDevice } from './support/test-device';

function createSpotRoute(spotId) {
  return { route: { name: 'SpotDetail', params: { spotId } } };
}

async function openSpot(spotId, device = createTestDevice()) {
  await renderApp(device, createSpotRoute(spotId));
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('offline, a spot shows its facts from the bundled catalogue', async () => {
  await openSpot('kr-munseom');

  for (const text of [
    '문섬 · Jeju, South Korea',
    'Intermediate',
    '5–35 m',
    'Boat',
    'Scuba · Skin diving',
    'Wall · Rocky reef',
    /^The volcanic islet/,
    /Boat traffic/,
    'Luna lionfish',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a spot just south of the equator shows its true best months', async () => {
  await openSpot('id-cape-kri');

  expect(screen.getByLabelText('Oct–Apr')).toBeOnTheScreen();
});

test('a spot in a closed month says so', async () => {
  shiftClock('2027-07-15T12:00Z');

  await openSpot('th-richelieu-rock');

  expect(
    screen.getByText('This spot is closed for the season (Jun–Sep).'),
  ).toBeOnTheScreen();
});

test('the coordinates can be copied', async () => {
  const device = await openSpot('kr-munseom');

  await pressControl('Copy coordinates');

  expect(device.calls.copiedTexts).toEqual(['33.2274° N, 126.5676° E']);
});

test('an unconfirmed position is marked as approximate', async () => {
  await openSpot('au-fish-rock-cave');

  expect(screen.getByText('Approximate position')).toBeOnTheScreen();
});

test('going back from a nearby spot returns to the first spot', async () => {
  await openSpot('mt-gozo-blue-hole');
  await pressControl('Inland Sea Tunnel');
  await screen.findByRole('heading', { name: 'Inland Sea Tunnel' });

  await pressControl('Back');

  expect(
    screen.getByRole('heading', { name: 'Gozo Blue Hole' }),
  ).toBeOnTheScreen();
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
      "UPDATE spots SET description = description - 'ja' WHERE id = 'kr-munseom'",
    );
    const device = createTestDevice({ serverUrl: server.url });
    await renderApp(device, { route: { name: 'Settings' } });

    if (Platform.OS === 'ios') {
      await pressControl(/Language/);
    }
    fireEvent(screen.getByLabelText('Language'), 'valueChange', 'ja');
    await restartApp(device, createSpotRoute('kr-munseom'));

    expect(await screen.findByText(/^The volcanic islet/)).toBeOnTheScreen();
    expect(screen.getByText('ムンソム（蚊島）')).toBeOnTheScreen();
    expect(screen.getByText('ポイントについて')).toBeOnTheScreen();
  });
});
