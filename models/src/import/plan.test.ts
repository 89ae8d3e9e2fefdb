import { describe, expect, it } from 'vitest';
import { planFileImport } from '../../../__tests__/support/logbook-files';
import {
  createLogInput,
  createLogInputs,
} from '../../../__tests__/support/records';
import { numberDives } from '../logbook';

function planDives(rows, overrides) {
  return planFileImport(
    ['Date,Depth (m),Duration', ...rows].join('\n'),
    overrides,
  );
}

/** Each site is "name;coordinates;country;location". */
function planSites(sites, overrides) {
  const rows = sites.map(site => `2025-03-04;18;45;${site}\n`);
  return planFileImport(
    `Date;Depth (m);Duration;Site;GPS;Country;Location\n${rows.join('')}`,
    overrides,
  );
}

describe('duplicates', () => {
  const savedLogs = [createLogInput({ dateTime: '2026-03-01T23:59' })];

  it.each(['2026-03-01 23:59,18,45', '2026-03-02 00:01,18.3,46'])(
    '"%s" repeats the saved log',
    row => {
      expect(planDives([row], { savedLogs })).toMatchObject({
        newDives: [],
        newSpots: [],
        duplicates: [{ row: 2, log: savedLogs[0] }],
      });
    },
  );

  it.each([
    '2026-03-02 00:02,18,45',
    '2026-03-01 23:59,20,45',
    '2026-03-01 23:59,18,50',
  ])('"%s" is another dive', row => {
    expect(planDives([row], { savedLogs }).newDives).toHaveLength(1);
  });

  it('an invalid optional value of a duplicate is not reported', () => {
    const table =
      'Date,Depth (m),Duration,Visibility\n2026-03-01 23:59,18,45,100';
    expect(planFileImport(table, { savedLogs }).errors).toEqual([]);
  });

  it('equal dives within one file are all imported', () => {
    expect(
      planDives(['2025-03-04,18,45', '2025-03-04,18,45']).newDives,
    ).toHaveLength(2);
  });
});

describe('sites', () => {
  it.each([
    ['BLUE corner', 'pw-blue-corner'],
    ['문섬', 'kr-munseom'],
    ['Munseom;;;Seogwipo, Jeju', 'kr-munseom'],
    ['Blue Corner, Palau', 'pw-blue-corner'],
    ['Blue Corner, second dive;7.1326 134.2242', 'pw-blue-corner'],
    ['Moon Island;33.23 126.57', 'kr-munseom'],
    ['Blue Hole;28.572 34.537', 'eg-dahab-blue-hole'],
    [';33.2275 126.5677', 'kr-munseom'],
  ])('"%s" is the catalogue spot %s', (site, spotId) => {
    expect(planSites([site]).newDives[0].log).toMatchObject({
      spotId,
      spotKind: 'catalog',
    });
  });

  it.each([
    'Blue Corner;-8.66 115.45',
    'Blue Corner;;Indonesia',
    'Blue Corner, Lembongan',
    'Blue Corner;;;Lembongan',
    'Ngemelis;7.135 134.222',
    'Turtle Wall;7.1343 134.2213',
  ])('"%s" becomes a My Spot', site => {
    expect(planSites([site]).newDives[0].log.spotKind).toBe('mine');
  });

  it('dives at one site share a My Spot', () => {
    expect(
      planSites(['Pier;25.1 -80.4', 'pier;25.101 -80.4']).newSpots,
    ).toMatchObject([
      { name: 'Pier', lat: 25.1, lon: -80.4, countryCode: 'US' },
    ]);
  });

  it('distant sites with one name stay apart', () => {
    expect(
      planSites(['Pier;25.1 -80.4', 'Pier;41.1 -80.1']).newSpots,
    ).toHaveLength(2);
  });

  it('sites with one name in different locations stay apart', () => {
    const { newSpots } = planSites([
      'House Reef;;;Marsa Alam',
      'House Reef;;;Anilao',
      'House Reef;;;Anilao, Batangas',
    ]);
    expect(newSpots.map(spot => spot.notes)).toEqual(['Marsa Alam', 'Anilao']);
  });

  it('sites without names are grouped by position', () => {
    const { newSpots } = planSites([
      ';25.1 -80.4',
      ';25.1001 -80.4',
      ';41.1 -80.1',
    ]);
    expect(newSpots.map(spot => spot.name)).toEqual([
      '25.1 -80.4',
      '41.1 -80.1',
    ]);
  });

  it('dives without a site share one My Spot', () => {
    expect(planSites(['', ';0.0 0.0']).newSpots).toMatchObject([
      { name: 'Unknown spot', lat: null },
    ]);
  });

  it('a saved My Spot is reused', () => {
    const mySpots = planSites(['Pier']).newSpots;
    expect(planSites(['Pier'], { mySpots })).toMatchObject({
      newSpots: [],
      newDives: [{ log: { spotId: mySpots[0].id } }],
    });
  });
});

it('a dive in the future is skipped without creating its spot', () => {
  expect(planDives(['2026-06-03,18,45'])).toMatchObject({
    newDives: [],
    newSpots: [],
    errors: [{ row: 2, code: 'futureDate' }],
  });
});

it.each([
  ['oldest', ['2025-03-04,1,45', '2025-03-04,2,45', '2025-03-05,3,45']],
  ['newest', ['2025-03-05,3,45', '2025-03-04,2,45', '2025-03-04,1,45']],
])(
  'dives without times keep the order of a file with the %s first',
  (_order, rows) => {
    const logs = planDives(rows).newDives.map(dive => dive.log);
    expect(numberDives(logs, 0).map(dive => dive.log.maxDepthM)).toEqual([
      1, 2, 3,
    ]);
  },
);

it('skipped rows are listed before omitted values', () => {
  const { errors } = planFileImport(
    'Date,Depth (m),Duration,Tank\n2025-03-04,18,45,large\n2025-03-05,deep,45,\n',
  );
  expect(errors.map(error => error.row)).toEqual([3, 2]);
});

it('an import beyond 20,000 logs is refused', () => {
  const savedLogs = createLogInputs(20_000);
  expect(() => planDives(['2025-03-04,18,45'], { savedLogs })).toThrow(
    'the limit is 20000',
  );
});
