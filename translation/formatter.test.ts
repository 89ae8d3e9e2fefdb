import { afterEach, expect, test, vi } from 'vitest';
import { createI18n } from '.';
import { createFormatter } from './formatter';

function createTestFormatter({
  language = 'en',
  units = 'metric',
  countryCode = 'US',
  uses24HourClock = true,
} = {}) {
  return createFormatter({
    language,
    units,
    locale: { countryCode, uses24HourClock },
    t: createI18n(language).t,
  });
}

afterEach(() => {
  vi.restoreAllMocks();
});

test('a measure is converted and labelled in one step', () => {
  expect(
    createTestFormatter({ units: 'imperial' }).formatMeasure('depth', 18),
  ).toBe('59 ft');
});

test('0 °C is a value', () => {
  expect(createTestFormatter().formatMeasure('temperature', 0)).toBe('0 °C');
});

test('a range has one unit', () => {
  expect(createTestFormatter().formatRange('depth', 3, 18)).toBe('3–18 m');
});

test.each([
  [2.34, '2.3 km'],
  [1234.5, '1,235 km'],
])('a distance of %d km reads %s', (distanceKm, expected) => {
  expect(createTestFormatter().formatDistance(distanceKm)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
])('a duration of %d minutes reads %s', (durationMin, expected) => {
  expect(createTestFormatter().formatDuration(durationMin)).toBe(expected);
});

test("a wall-clock time is not converted to the device's time zone", () => {
  expect(
    createTestFormatter().formatWallClock('2026-03-01T00:30', 'dateTime'),
  ).toBe('Mar 1, 2026, 00:30');
});

test('an instant is shown in the requested time zone', () => {
  expect(
    createTestFormatter().formatInstant(
      '2026-03-01T03:30:00Z',
      'time',
      'Asia/Seoul',
    ),
  ).toBe('12:30');
});

test("the order of day and month follows the device's region", () => {
  expect(
    createTestFormatter({ countryCode: 'GB' }).formatWallClock(
      '2026-03-01',
      'monthDay',
    ),
  ).toBe('1 Mar');
});

test.each(['', 'EEA', '419', 'UN'])(
  'a device with the region %j formats dates',
  countryCode => {
    const formatter = createTestFormatter({ language: 'ko', countryCode });
    expect(formatter.formatWallClock('2026-03-01', 'monthDay')).toBe('3월 1일');
  },
);

// Node resolves these locales correctly with any arguments, so the next two tests check what Hermes would receive.
function captureDateFormatArguments(formatterOptions) {
  const { DateTimeFormat } = Intl;
  const constructorSpy = vi
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(function (...parameters) {
      return new DateTimeFormat(...parameters);
    });
  createTestFormatter(formatterOptions).formatWallClock('2026-03-01', 'date');
  const [localeTag, options] = constructorSpy.mock.lastCall;
  return { localeTag, ...options };
}

test('an uncommon language and region pair falls back to its language', () => {
  expect(
    captureDateFormatArguments({ language: 'ko', countryCode: 'US' }),
  ).toMatchObject({ localeTag: 'ko-US', localeMatcher: 'lookup' });
});

test('a region with a non-Gregorian calendar is omitted from the locale', () => {
  expect(captureDateFormatArguments({ countryCode: 'TH' }).localeTag).toBe(
    'en',
  );
});

test('southern and western coordinates have no minus sign', () => {
  expect(
    createTestFormatter().formatCoordinates({ lat: -16.8, lon: -179.95 }),
  ).toBe('16.8000° S, 179.9500° W');
});

test.each([
  ['TW', 'en', 'Taiwan'],
  ['HK', 'en', 'Hong Kong'],
  ['HK', 'zh', '香港'],
  ['US', 'en', 'United States'],
])('the name of %s in %s is %s', (countryCode, language, expected) => {
  expect(createTestFormatter({ language }).getCountryName(countryCode)).toBe(
    expected,
  );
});

test('a region named after its country is shown once', () => {
  expect(
    createTestFormatter().formatRegion({
      regionName: { en: 'Palau' },
      countryCode: 'PW',
    }),
  ).toBe('Palau');
});
