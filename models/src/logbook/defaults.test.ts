import { describe, expect, test } from 'vitest';
import {
  createDiveLog,
  createNumberedDives,
} from '../../../__tests__/support/dive-logs';
import { createLogDefaults, getActivityChanges } from './defaults';
import { createLogDraft } from './form';

/** 15:00 on 10 March in Jeju, and 23:00 on 9 March on the device, in Los Angeles. */
const NOW = new Date('2026-03-10T06:00Z');

const MUNSEOM = {
  id: 'kr-munseom',
  name: { en: 'Munseom' },
  countryCode: 'KR',
  timeZone: 'Asia/Seoul',
  activities: ['scuba', 'skin'],
};
const PANPO = { ...MUNSEOM, id: 'kr-panpo-port', activities: ['snorkel'] };

function createDefaults(logs: object[], spot?: typeof MUNSEOM) {
  return createLogDefaults(
    { id: 'new-log', spot, language: 'en' },
    {
      dives: createNumberedDives(logs),
      spotsById: new Map([MUNSEOM, PANPO].map(item => [item.id, item])),
      now: NOW,
    },
  );
}

test('a dive starts an hour ago in the time zone of its spot', () => {
  expect(createDefaults([], MUNSEOM).dateTime).toBe('2026-03-10T14:00');
});

test('without a spot, the time zone is that of the device', () => {
  expect(createDefaults([]).dateTime).toBe('2026-03-09T22:00');
});

test('a dive does not start before the latest one ended', () => {
  const logs = [{ dateTime: '2026-03-10T13:50', durationMin: 45 }];

  expect(createDefaults(logs).dateTime).toBe('2026-03-10T14:35');
});

test('a dive never starts in the future', () => {
  const logs = [{ dateTime: '2026-03-10T14:50', durationMin: 45 }];

  expect(createDefaults(logs).dateTime).toBe('2026-03-10T15:00');
});

test('the equipment is that of the previous dive', () => {
  const equipment = { suit: 'Drysuit', tankL: 12, weightsKg: 9, gear: 'Torch' };

  expect(createDefaults([{ suit: 'Wetsuit' }, equipment])).toMatchObject(
    equipment,
  );
});

test('a second dive of the day takes the spot and buddy of the first', () => {
  const sharedFields = { spotId: 'kr-munseom', buddy: 'Guide' };

  expect(
    createDefaults([{ ...sharedFields, dateTime: '2026-03-10T09:00' }]),
  ).toMatchObject(sharedFields);
});

test.each(['waterTempC', 'visibilityM'])(
  'the measurement %s is not copied from an earlier dive',
  field => {
    const logs = [{ dateTime: '2026-03-10T09:00', [field]: 15 }];

    expect(createDefaults(logs)).not.toHaveProperty(field);
  },
);

test('a dive on a later day starts without a spot', () => {
  expect(
    createDefaults([{ dateTime: '2026-03-09T16:00' }]).spotId,
  ).toBeUndefined();
});

test('a snorkeling spot starts a snorkeling log without the scuba equipment', () => {
  const { activity, tankL } = createDefaults([{ tankL: 12 }], PANPO);

  expect({ activity, tankL }).toEqual({
    activity: 'snorkel',
    tankL: undefined,
  });
});

describe('five minutes after a past dive was logged', () => {
  const createdAt = '2026-03-10T05:55:00.000Z';

  test('the next dive starts an hour after that one ended', () => {
    const logs = [{ createdAt, dateTime: '2026-03-08T09:00', durationMin: 45 }];

    expect(createDefaults(logs).dateTime).toBe('2026-03-08T10:45');
  });

  test('the next dive has the same buddy', () => {
    const logs = [{ createdAt, dateTime: '2026-03-08T09:00', buddy: 'Guide' }];

    expect(createDefaults(logs).buddy).toBe('Guide');
  });

  test('a dive of last month does not set the date', () => {
    const logs = [{ createdAt, dateTime: '2026-02-08T09:00' }];

    expect(createDefaults(logs, MUNSEOM).dateTime).toBe('2026-03-10T14:00');
  });
});

describe('changing the activity from snorkeling to scuba', () => {
  const logs = [
    { activity: 'scuba', suit: 'Drysuit', weightsKg: 9 },
    { activity: 'snorkel', suit: 'Rash guard', gear: 'Float' },
  ];

  function getChanges(source, editedValues = {}) {
    const draft = createLogDraft(source, 'metric');
    return getActivityChanges(
      { ...draft, values: { ...draft.values, ...editedValues } },
      'scuba',
      createNumberedDives(logs),
    );
  }

  test('gives a new log the equipment of the latest scuba dive', () => {
    expect(getChanges(createDefaults(logs))).toMatchObject({
      suit: 'Drysuit',
      weightsKg: '9',
      gear: '',
    });
  });

  test('keeps equipment that the user edited', () => {
    expect(getChanges(createDefaults(logs), { weightsKg: '4' })).toEqual({
      activity: 'scuba',
    });
  });

  test('keeps the equipment of a saved log', () => {
    expect(getChanges(createDiveLog(logs[1]))).toEqual({ activity: 'scuba' });
  });
});
