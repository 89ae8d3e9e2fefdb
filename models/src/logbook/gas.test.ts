import { expect, test } from 'vitest';
import { createDiveLog } from '../../../__tests__/support/dive-logs';
import { getGasConsumptionLPerMin } from './gas';

const log = createDiveLog({
  tankL: 12,
  startPressureBar: 200,
  endPressureBar: 50,
  avgDepthM: 10,
  durationMin: 45,
});

test('150 bar from 12 L in 45 minutes at 10 m is 20 L/min', () => {
  expect(getGasConsumptionLPerMin(log)).toBe(20);
});

test.each(['tankL', 'startPressureBar', 'endPressureBar', 'avgDepthM'])(
  'there is no consumption without %s',
  field => {
    expect(getGasConsumptionLPerMin({ ...log, [field]: null })).toBeNull();
  },
);

test('there is no consumption if the pressure did not fall', () => {
  expect(getGasConsumptionLPerMin({ ...log, endPressureBar: 200 })).toBeNull();
});
