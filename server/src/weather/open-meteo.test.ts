import { describe, expect, it, onTestFinished } from 'vitest';
import { startFakeWeatherServer } from '../../../__tests__/support/fake-weather-server';
import { NOW_MS } from '../../../__tests__/support/weather-fixtures';
import { createOpenMeteoProvider } from './open-meteo';

const REEF = { lat: 26.44501, lon: 127.772, waterType: 'sea' };
const CENOTE = { lat: 20.3246, lon: -87.3912, waterType: 'inland' };

async function setUpProvider({ config = {}, ...serverOptions } = {}) {
  const weather = await startFakeWeatherServer({
    clock: { now: () => new Date(NOW_MS) },
    ...serverOptions,
  });
  onTestFinished(weather.close);
  const provider = createOpenMeteoProvider({
    ...weather.environment,
    ...config,
  });
  const fetchSeries = (locations = [REEF]) =>
    provider.fetchSeries(locations, new AbortController().signal);
  return { weather, fetchSeries };
}

describe('the Open-Meteo provider', () => {
  it('maps the variables of both endpoints to one hour', async () => {
    const { fetchSeries } = await setUpProvider();

    const [series] = await fetchSeries();

    expect(series.hours.at(-1)).toEqual({
      timeMs: Date.parse('2026-03-13T23:00Z'),
      airTempC: 28,
      windSpeedMs: 4,
      windGustMs: 9,
      windDirectionDeg: 135,
      weatherCode: 2,
      precipitationMm: 0,
      uvIndex: 6,
      waterTempC: 26,
      waveHeightM: 0.4,
      wavePeriodS: 7,
      waveDirectionDeg: 270,
      swellHeightM: 0.3,
      swellPeriodS: 11,
      currentSpeedMs: 0.2,
      seaLevelM: 0.1,
    });
  });

  it('joins by timestamp, so the first two days have no marine values', async () => {
    const { fetchSeries } = await setUpProvider();

    const [series] = await fetchSeries();

    expect(series.hours.slice(47, 49).map(hour => hour.waveHeightM)).toEqual([
      null,
      0.4,
    ]);
  });

  it('omits an inland location from the marine request', async () => {
    const { weather, fetchSeries } = await setUpProvider();

    await fetchSeries([CENOTE, REEF]);

    expect(
      weather.requests.map(({ url }) => [
        url.pathname,
        url.searchParams.get('latitude'),
      ]),
    ).toEqual([
      ['/v1/forecast', '20.3246,26.4450'],
      ['/v1/marine', '26.4450'],
    ]);
  });

  it('assigns marine values to the sea locations of a mixed batch', async () => {
    const { fetchSeries } = await setUpProvider();

    const seriesList = await fetchSeries([CENOTE, REEF]);

    expect(seriesList.map(series => series.hours.at(-1).waveHeightM)).toEqual([
      null,
      0.4,
    ]);
  });

  it.each([
    ['Asia/Kolkata', 19_800, '2026-03-02T19:00Z'],
    ['America/St_Johns', -12_600, '2026-03-03T03:00Z'],
  ])(
    'corrects the shifted timestamps of %s',
    async (timeZone, utcOffsetS, expectedTime) => {
      const { fetchSeries } = await setUpProvider({ timeZone, utcOffsetS });

      const [series] = await fetchSeries();

      expect(series.hours[0].timeMs).toBe(Date.parse(expectedTime));
    },
  );

  it.each([null, -1, 9999])(
    'reads a wave height of %s as missing',
    async waveHeight => {
      const { weather, fetchSeries } = await setUpProvider();
      weather.setValues({ wave_height: waveHeight });

      const [series] = await fetchSeries();

      expect(series.hours.at(-1).waveHeightM).toBeNull();
    },
  );

  it('sends the key in a header', async () => {
    const { weather, fetchSeries } = await setUpProvider({
      config: { WEATHER_API_KEY: 'test-key' },
    });

    await fetchSeries();

    expect(weather.requests[0].headers['x-api-key']).toBe('test-key');
  });

  it('rejects speeds in km/h', async () => {
    const { weather, fetchSeries } = await setUpProvider();
    weather.setHandler((response, { url }) =>
      response.end(weather.buildBody(url).replaceAll('m/s', 'km/h')),
    );

    await expect(fetchSeries()).rejects.toThrow(
      'wind_speed_10m has unit "km/h"; expected "m/s".',
    );
  });

  it('rejects an unknown time zone', async () => {
    const { fetchSeries } = await setUpProvider({ timeZone: 'Ocean/Atlantis' });

    await expect(fetchSeries()).rejects.toThrow(
      'Expected an IANA time zone name',
    );
  });

  it('rejects a response with too few locations', async () => {
    const { weather, fetchSeries } = await setUpProvider();
    weather.setHandler(response => response.end('[]'));

    await expect(fetchSeries()).rejects.toThrow('too_small');
  });

  it.each([
    [{ 'Retry-After': '120' }, 120_000],
    [{}, 60_000],
  ])(
    'reports a 429 with headers %o as a pause of %d ms',
    async (headers, retryAfterMs) => {
      const { weather, fetchSeries } = await setUpProvider();
      weather.setHandler(response => response.writeHead(429, headers).end());

      await expect(fetchSeries()).rejects.toMatchObject({ retryAfterMs });
    },
  );
});
