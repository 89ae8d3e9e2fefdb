import { stationsNear } from 'neaps';
import { describe, expect, it } from 'vitest';
import { NOW_MS } from '../../../__tests__/support/weather-fixtures';
import { predictStationTides } from './station-tides';

const HANAUMA_BAY = { lat: 21.27, lon: -157.69 };

describe('predictStationTides', () => {
  it('names and credits the nearest station', async () => {
    expect((await predictStationTides(HANAUMA_BAY, NOW_MS))?.station).toEqual({
      name: 'Hanauma Bay',
      distanceKm: 0.9,
      attribution: expect.stringContaining('Neaps tide database'),
    });
  });

  it('predicts alternating high and low tides', async () => {
    const { extremes } = (await predictStationTides(HANAUMA_BAY, NOW_MS))!;

    expect(extremes.slice(0, 4).map(extreme => extreme.type)).toEqual([
      'high',
      'low',
      'high',
      'low',
    ]);
  });

  it('gives the Thistlegorm no station rather than a distant one', async () => {
    expect(
      await predictStationTides({ lat: 27.814, lon: 33.92 }, NOW_MS),
    ).toBeNull();
  });

  it('skips a station whose licence forbids commercial use', async () => {
    const [station] = stationsNear({
      ...HANAUMA_BAY,
      filter: ({ license }) => !license.commercial_use,
    });
    const position = { lat: station.latitude, lon: station.longitude };

    expect(
      (await predictStationTides(position, NOW_MS))?.station?.distanceKm,
    ).not.toBe(0);
  });
});
