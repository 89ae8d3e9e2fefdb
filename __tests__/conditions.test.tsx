import { DAY_MS } from '@sumbi/models/time';
import { act, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { startFakeScorerServer } from './support/fake-scorer-server';
import { startFakeServer } from './support/fake-server';
import { startFakeWeatherServer } from './support/fake-weather-server';
import { pressControl, renderApp, restartApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { createTestDevice } from './support/test-device';

const BLUE_CAVE = 'jp-cape-maeda-blue-cave';
const THISTLEGORM = 'eg-thistlegorm';
const SILFRA = 'is-silfra';
/** A Friday morning in Okinawa. */
const START_MS = Date.parse('2026-03-06T09:10+09:00');
const VALUES_SCORING_69 = {
  wave_height: 1.5,
  wind_speed_10m: 7,
  sea_surface_temperature: 26,
};

let weather;
let model;

const server = setUpServerProcess({
  async getEnvironment() {
    weather = await startFakeWeatherServer({
      clock: { now: () => new Date(START_MS) },
      timeZone: 'Asia/Tokyo',
      utcOffsetS: 9 * 3600,
    });
    model = await startFakeScorerServer();
    return { ...weather.environment, ...model.environment };
  },
});

/** Moves the clock of the device, which keeps running. */
function setDeviceTime(timeMs) {
  const offsetMs = timeMs - new Date().getTime();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + offsetMs);
}

async function changeWeather(values) {
  weather.resetHandler();
  weather.setValues(values);
  await server.callMethod('pool.query', 'DELETE FROM weather_cache');
}

beforeEach(async () => {
  setDeviceTime(START_MS);
  await server.callMethod('clock.setTime', START_MS);
  model.resetHandler();
  await changeWeather(VALUES_SCORING_69);
});

afterAll(() => Promise.all([weather.close(), model.close()]));

const getSpotOptions = (spotId = BLUE_CAVE) => ({
  route: { name: 'SpotDetail', params: { spotId } },
});
const findScore = name => screen.findByRole('button', { name });

/** Launches the app on a spot and waits for its details. */
async function openSpot(spotId) {
  const device = createTestDevice({ serverUrl: server.url });
  await renderApp(device, getSpotOptions(spotId));
  await screen.findByText('Max wind');
  return device;
}

async function restartOffline(device, timeMs) {
  await act(async () => device.setNetwork({ isOnline: false }));
  setDeviceTime(timeMs);
  await restartApp(device, getSpotOptions());
}

describe('the conditions panel', () => {
  test('shows 69, Good, from the formula when the scoring model fails', async () => {
    await openSpot();

    await pressControl(/^Score 69, Good/);

    expect(
      await screen.findByText(/comes from a fixed formula/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/AI/)).toBeNull();
  });

  test("labels the model's score as AI and gives its reason", async () => {
    model.setAnswer(58, 'longSwell');

    await openSpot();

    expect(
      await findScore(/^Score 58, Fair A long swell may bring surge. AI score/),
    ).toBeOnTheScreen();
  });

  test('shows each measurement with its details', async () => {
    await openSpot();

    const details = [
      '3 mm suit',
      'from W',
      'every 7 s',
      'from SE',
      'gusts 9 m/s',
    ];
    expect(details.filter(text => screen.queryByText(text))).toEqual(details);
  });

  test('replaces the band with the warning in 6 m waves', async () => {
    await changeWeather({ wave_height: 6 });

    await openSpot();

    expect(await findScore(/^Score 50, Dangerous waves/)).toBeOnTheScreen();
    expect(screen.queryByText('Fair')).toBeNull();
  });

  test('cautions snorkelers from 0.6 m waves, now and for the selected day', async () => {
    await changeWeather({ wave_height: 0.6 });

    await openSpot();

    expect(screen.getAllByText('Choppy for snorkeling')).toHaveLength(2);
  });

  test('shows only air and wind for an inland spot', async () => {
    await openSpot(SILFRA);

    expect(
      screen.getByText('Inland spots have air and wind data only.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Waves')).toBeNull();
  });

  test('lists the hazards while the conditions load', async () => {
    const unresponsiveServer = await startFakeServer(() => {});
    await renderApp(
      createTestDevice({ serverUrl: unresponsiveServer.url }),
      getSpotOptions(),
    );

    expect(screen.getByText(/^Watch for: /)).toBeOnTheScreen();
    await unresponsiveServer.close();
  });

  test('links to the weather source', async () => {
    const device = await openSpot();

    await pressControl('Weather data by Open-Meteo.com', 'link');

    expect(device.calls.openedUrls).toEqual(['https://open-meteo.com/']);
  });
});

describe('the forecast', () => {
  test('shows the best window of the selected day in local time', async () => {
    await openSpot();

    await pressControl(/^Saturday/, 'tab');

    expect(
      screen.getByRole('heading', { name: 'Sat, Mar 7' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Best 06:00–18:00')).toBeOnTheScreen();
  });

  test('steps from the current hour to the next', async () => {
    await openSpot();

    await pressControl('Next hour');

    expect(
      screen.getByLabelText('10:00, Score 69, Good, Waves 1.5 m, Wind 7 m/s'),
    ).toBeOnTheScreen();
  });

  test('names the station of its tide times', async () => {
    await openSpot();

    expect(screen.getByText(/^Tide at .+ km away$/)).toBeOnTheScreen();
    expect(screen.getAllByText('High')).toHaveLength(2);
  });

  test('has no tide times far from a station', async () => {
    await openSpot(THISTLEGORM);

    expect(screen.getByText(/^Approximate tide trend/)).toBeOnTheScreen();
    expect(screen.queryByText('High')).toBeNull();
  });
});

describe('conditions are refreshed', () => {
  test.each([
    [
      'on pull to refresh',
      () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
    ],
    ['on foreground', device => device.enterForeground()],
  ])('%s', async (_description, triggerRefresh) => {
    const device = await openSpot();
    await changeWeather({});

    await act(async () => triggerRefresh(device));

    expect(await findScore(/^Score 100, Excellent/)).toBeOnTheScreen();
  });

  test('on reconnect', async () => {
    const device = createTestDevice({ serverUrl: server.url });
    device.setNetwork({ isOnline: false });
    await renderApp(device, getSpotOptions());
    await screen.findByText('Conditions unavailable');

    await act(async () => device.setNetwork({ isOnline: true }));

    expect(await findScore(/^Score 69, Good/)).toBeOnTheScreen();
  });

  test('on a retry after the weather source refused', async () => {
    weather.setHandler(response => response.writeHead(503).end());
    await renderApp(
      createTestDevice({ serverUrl: server.url }),
      getSpotOptions(),
    );
    const retryButton = await screen.findByRole('button', {
      name: 'Try again',
    });
    await changeWeather({});

    await userEvent.press(retryButton);

    expect(await findScore(/^Score 100, Excellent/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('an old score is marked as outdated, with its date', async () => {
    await restartOffline(await openSpot(), START_MS + 2 * DAY_MS);

    expect(
      await findScore(/^Score 69, Outdated .* as of Mar [56], /),
    ).toBeOnTheScreen();
  });

  test('the stored forecast starts with the current day', async () => {
    await restartOffline(await openSpot(), START_MS + 2 * DAY_MS);

    expect(
      await screen.findByRole('heading', { name: 'Sun, Mar 8' }),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: /Score 69/ })).toHaveLength(5);
  });

  test('conditions are unavailable after the last stored day', async () => {
    await restartOffline(await openSpot(), START_MS + 7 * DAY_MS);

    expect(await screen.findByText('Conditions unavailable')).toBeOnTheScreen();
  });
});
