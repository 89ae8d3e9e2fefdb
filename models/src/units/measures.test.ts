import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToDisplay, convertToMetric } from './measures';

test.each([
  ['depth', 18, 59],
  ['height', 1.5, 4.9],
  ['temperature', 26, 79],
  ['temperature', 0, 32],
  ['windSpeed', 7, 14],
  ['pressure', 200, 2901],
  ['weight', 4, 8.8],
  ['distance', 100, 62.1],
])(
  '%s %d displays as %d in imperial units',
  (measure, metricValue, expected) => {
    expect(convertToDisplay(measure, metricValue, 'imperial')).toBe(expected);
  },
);

test('a small negative value rounds to positive zero', () => {
  expect(convertToDisplay('temperature', -0.2, 'metric', 0)).toBe(0);
});

test('an entered imperial integer displays unchanged after storage', () => {
  const measures = fc.constantFrom(
    'depth',
    'temperature',
    'weight',
    'pressure',
  );
  fc.assert(
    fc.property(
      measures,
      fc.integer({ min: 0, max: 5000 }),
      (measure, enteredValue) => {
        const storedValue = convertToMetric(measure, enteredValue, 'imperial');
        expect(convertToDisplay(measure, storedValue, 'imperial')).toBe(
          enteredValue,
        );
      },
    ),
    { seed: 1 },
  );
});
