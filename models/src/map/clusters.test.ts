import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createClusterIndex, createRegionAround } from '.';

const WIDTH_PX = 390;
const MUNSEOM = { lat: 33.2274, lon: 126.5676 };
const UDO = { lat: 33.5, lon: 126.95 };
const KOREA = createRegionAround(MUNSEOM, 10);

function expandOnlyCluster(index) {
  const [cluster] = index.getFeatures(KOREA, WIDTH_PX).clusters;
  return index.expandCluster(cluster);
}

test('points whose markers would overlap form a cluster', () => {
  const index = createClusterIndex([MUNSEOM, UDO]);

  expect(index.getFeatures(KOREA, WIDTH_PX)).toMatchObject({
    points: [],
    clusters: [{ points: [MUNSEOM, UDO] }],
  });
});

test('points far outside the viewport are omitted', () => {
  const index = createClusterIndex([MUNSEOM, { lat: 27.8, lon: 33.9 }]);

  expect(index.getFeatures(KOREA, WIDTH_PX).points).toEqual([MUNSEOM]);
});

test('a cluster expands to a region in which its points are separate', () => {
  const index = createClusterIndex([MUNSEOM, UDO]);

  const { region } = expandOnlyCluster(index);

  expect(index.getFeatures(region, WIDTH_PX).points).toEqual([MUNSEOM, UDO]);
});

test('points too close to separate expand to a list', () => {
  const points = [MUNSEOM, { ...MUNSEOM, lon: 126.5677 }];

  expect(expandOnlyCluster(createClusterIndex(points))).toEqual({
    type: 'list',
    points,
  });
});

test.each([179.99, -179.99])(
  'a viewport centred on %d° shows points on both sides of 180°',
  lon => {
    const points = [
      { lat: -16.8, lon: 179.95 },
      { lat: -16.8, lon: -179.95 },
    ];
    const region = createRegionAround({ lat: -16.8, lon }, 0.3);

    expect(
      createClusterIndex(points).getFeatures(region, WIDTH_PX).points,
    ).toEqual(points);
  },
);

test('a dense viewport represents every point with fewer than 100 features', () => {
  const grid = range(2500).map(index => ({
    lat: Math.floor(index / 50) / 10,
    lon: (index % 50) / 10,
  }));

  const { points, clusters } = createClusterIndex(grid).getFeatures(
    createRegionAround({ lat: 2.5, lon: 2.5 }, 5),
    1000,
  );

  expect(points.length + clusters.length).toBeLessThan(100);
  expect(
    points.length + sumBy(clusters, cluster => cluster.points.length),
  ).toBe(2500);
});
