import { describe, expect, test } from 'vitest';
import { createDiveLog } from '../../../__tests__/support/dive-logs';
import { DIVE_LOG_RANGES, type DiveLogNumberField } from '../records';
import { UNIT_SYSTEMS, type UnitSystem } from '../units';
import {
  createLogDraft,
  parseLogDraft,
  restoreLogDraft,
  type LogFormValues,
} from './form';
import { getInputRange } from './number-input';

const NOW = new Date('2026-03-10T03:00Z');
const SPOTS_BY_ID = new Map([['kr-munseom', { timeZone: 'Asia/Seoul' }]]);

interface DraftOptions {
  units?: UnitSystem;
  storedFields?: object;
}

function createEditedDraft(
  changes: Partial<LogFormValues>,
  { units = 'metric', storedFields }: DraftOptions = {},
) {
  const draft = createLogDraft(createDiveLog(storedFields), units);
  return { ...draft, values: { ...draft.values, ...changes } };
}

function parseEdit(changes: Partial<LogFormValues>, options?: DraftOptions) {
  return parseLogDraft(createEditedDraft(changes, options), NOW, SPOTS_BY_ID);
}

describe('numbers', () => {
  test.each(['18,5', '18.5', '１８．５'])('"%s" means 18.5', maxDepthM => {
    expect(parseEdit({ maxDepthM }).log?.maxDepthM).toBe(18.5);
  });

  test('0 °C is a value', () => {
    expect(parseEdit({ waterTempC: '0' }).log?.waterTempC).toBe(0);
  });

  test('clearing an optional field stores null', () => {
    const options = { storedFields: { visibilityM: 20 } };

    expect(
      parseEdit({ visibilityM: ' ' }, options).log?.visibilityM,
    ).toBeNull();
  });

  test.each(['3000', '3,000', '3.000'])('"%s" psi is 207 bar', text => {
    const { log } = parseEdit(
      { startPressureBar: text },
      { units: 'imperial' },
    );

    expect(log?.startPressureBar).toBeCloseTo(206.84);
  });
});

describe('errors', () => {
  test.each([
    [{ maxDepthM: '18,5,2' }, { maxDepthM: 'notANumber' }],
    [{ maxDepthM: '' }, { maxDepthM: 'required' }],
    [{ maxDepthM: '330.1' }, { maxDepthM: 'tooLarge' }],
    [{ durationMin: '0' }, { durationMin: 'tooSmall' }],
    [{ durationMin: '45.5' }, { durationMin: 'invalid' }],
    [{ spotId: '' }, { spotId: 'required' }],
    [{ maxDepthM: '15', avgDepthM: '20' }, { avgDepthM: 'exceedsMaxDepth' }],
  ])('%j gives %j', (changes, expected) => {
    expect(parseEdit(changes)).toEqual({ log: undefined, errors: expected });
  });

  test.each([
    ['kr-munseom', '2026-03-10T12:00', undefined],
    ['kr-munseom', '2026-03-10T12:01', 'futureDate'],
    ['unknown-zone', '2026-03-10T17:00', undefined],
    ['unknown-zone', '2026-03-10T17:01', 'futureDate'],
  ])('at %s, %s gives the error %s', (spotId, dateTime, expected) => {
    expect(parseEdit({ spotId, dateTime }).errors.dateTime).toBe(expected);
  });

  const fields = Object.keys(DIVE_LOG_RANGES) as DiveLogNumberField[];
  const limits = UNIT_SYSTEMS.flatMap(units =>
    fields.flatMap(field =>
      Object.values(getInputRange(field, units)).map(limit => ({
        units,
        field,
        text: limit.toLocaleString('en'),
      })),
    ),
  );

  test.each(limits)(
    'the stated $units limit $text of $field is accepted',
    ({ units, field, text }) => {
      const options = { units, storedFields: { maxDepthM: 330 } };

      expect(parseEdit({ [field]: text }, options).errors).toEqual({});
    },
  );

  test('one foot beyond the stated limit is refused', () => {
    expect(
      parseEdit({ maxDepthM: '1084' }, { units: 'imperial' }).errors,
    ).toEqual({ maxDepthM: 'tooLarge' });
  });
});

describe('stored values', () => {
  test('untouched fields keep their full precision', () => {
    const storedFields = { maxDepthM: 18.288, weightsKg: 18.5973 };

    expect(parseEdit({ notes: 'Calm' }, { storedFields }).log).toMatchObject(
      storedFields,
    );
  });

  test('an edit keeps the depth profile', () => {
    const storedFields = { depthProfile: '0:0 60:12 2700:0' };

    expect(parseEdit({ notes: 'Calm' }, { storedFields }).log).toMatchObject(
      storedFields,
    );
  });

  test('changing the activity to snorkeling drops the tank', () => {
    const options = { storedFields: { tankL: 12 } };

    expect(parseEdit({ activity: 'snorkel' }, options).log?.tankL).toBeNull();
  });

  test('a tank that was saved with a skin dive survives an edit', () => {
    const options = { storedFields: { activity: 'skin', tankL: 12 } };

    expect(parseEdit({ notes: 'Calm' }, options).log?.tankL).toBe(12);
  });
});

describe('a draft restored in other units', () => {
  test('has its numbers converted', () => {
    const draft = createEditedDraft({ maxDepthM: '30' });

    expect(restoreLogDraft(draft, 'imperial').values.maxDepthM).toBe('98');
  });

  test('keeps text that is not a number', () => {
    const draft = createEditedDraft({ maxDepthM: '18,5,2' });

    expect(restoreLogDraft(draft, 'imperial').values.maxDepthM).toBe('18,5,2');
  });
});
