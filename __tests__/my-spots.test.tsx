import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  HOUSE_REEF,
  listSavedRecords,
  openWithRecords,
} from './support/my-spots';
import { createLogInput } from './support/records';
import { enterText, pressControl, restartApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';

const server = setUpServerProcess();

const LIST_ROUTE = { name: 'MySpots' };
const DETAIL_ROUTE = {
  name: 'MySpotDetail',
  params: { spotId: HOUSE_REEF.id },
};

function openHouseReef(route, options = {}) {
  const log = createLogInput({
    spotId: HOUSE_REEF.id,
    spotKind: 'mine',
    spotName: HOUSE_REEF.name,
  });
  return openWithRecords(server, {
    ...options,
    route,
    records: { mySpot: [HOUSE_REEF], diveLog: [log] },
  });
}

describe('the list', () => {
  test('shows the score of a spot', async () => {
    await openHouseReef(LIST_ROUTE);

    expect(
      await screen.findByRole('img', { name: /^Score \d+/ }),
    ).toBeOnTheScreen();
  });

  test('can be searched when it is long', async () => {
    const jetties = range(7).map(index => ({ name: `Jetty ${index}` }));
    await openWithRecords(server, {
      route: LIST_ROUTE,
      records: { mySpot: [...jetties, HOUSE_REEF] },
      isOnline: false,
    });

    await enterText('Search name, country or notes', 'korea');

    expect(screen.getByText('House reef')).toBeOnTheScreen();
    expect(screen.queryByText(/Jetty/)).toBeNull();
  });
});

describe('the detail screen', () => {
  test('keeps its forecast after a restart without signal', async () => {
    const device = await openHouseReef(DETAIL_ROUTE);
    await screen.findByText('7-day forecast');
    await act(async () => device.setNetwork({ isOnline: false }));

    await restartApp(device, { route: DETAIL_ROUTE });

    expect(await screen.findByText('7-day forecast')).toBeOnTheScreen();
  });

  test('lists the dives logged at the spot', async () => {
    await openHouseReef(DETAIL_ROUTE, { isOnline: false });

    expect(
      await screen.findByRole('button', { name: /45 min/ }),
    ).toBeOnTheScreen();
  });

  test('deletes the spot after a confirmation and keeps its dives', async () => {
    const device = await openHouseReef(LIST_ROUTE, { isOnline: false });
    await pressControl(/House reef/);

    await pressControl('Delete spot');
    await pressControl('Delete');

    expect(await screen.findByText('Keep your own spots')).toBeOnTheScreen();
    expect(listSavedRecords(device, 'diveLog')).toHaveLength(1);
  });
});

describe('Explore', () => {
  const SEAMOUNT = { name: 'My seamount', lat: -40, lon: -130 };

  function openExplore(mySpot) {
    return openWithRecords(server, { records: { mySpot }, isOnline: false });
  }

  function panToSeamount() {
    const { lat, lon } = SEAMOUNT;
    fireEvent(screen.getByTestId('map'), 'pan', {
      lat,
      lon,
      latDelta: 1,
      lonDelta: 1,
    });
  }

  test('opens a My Spot from its pin', async () => {
    await openExplore([SEAMOUNT]);
    panToSeamount();

    await pressControl('My seamount, My Spot');

    expect(
      await screen.findByRole('heading', { name: 'My seamount' }),
    ).toBeOnTheScreen();
  });

  test('lists My Spots that are too close to separate', async () => {
    await openExplore([SEAMOUNT, { ...SEAMOUNT, name: 'North face' }]);
    panToSeamount();

    await pressControl('Group of 2 spots');

    expect(await screen.findByText('North face')).toBeOnTheScreen();
  });

  test('finds a My Spot by its name', async () => {
    await openExplore([SEAMOUNT]);
    await pressControl('Show list');

    await enterText('Spot, country or species', 'my seamount');

    expect(await screen.findByText('My seamount')).toBeOnTheScreen();
  });
});
