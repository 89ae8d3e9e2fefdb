import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planFileImport } from '../../../__tests__/support/logbook-files';
import { createLogInput } from '../../../__tests__/support/records';
import { diveLogSchema } from '../records';
import { EXPORT_FORMATS } from '.';

function createLog(overrides) {
  return diveLogSchema.parse(
    createLogInput({
      createdAt: '2026-03-01T03:00:00.000Z',
      updatedAt: '2026-03-02T03:00:00.000Z',
      ...overrides,
    }),
  );
}

function exportLog(format, log) {
  const dive = { log, diveNumber: 1, lat: -8.6612, lon: 115.4501 };
  return [...EXPORT_FORMATS[format].writeChunks([dive])].join('');
}

const LOGS = {
  'only the required fields': createLog(),
  'every field': createLog({
    activity: 'snorkel',
    maxDepthM: 18.288,
    avgDepthM: 9.144,
    waterTempC: -1.1111,
    visibilityM: 6.096,
    suit: '5/3',
    tankL: 11.1,
    weightsKg: 18.5973,
    startPressureBar: 206.8427,
    endPressureBar: 48.263,
    oxygenPercent: 32.5,
    gear: 'Torch; reel ?>',
    buddy: '=A1 & <b>',
    notes: '"연산호", 🐢\n\n  ]]> second paragraph',
    speciesIds: ['green-turtle', 'clownfish'],
    depthProfile: '0:0 60:18.29 2700:0',
  }),
  'values of zero': createLog({
    maxDepthM: 0,
    avgDepthM: 0,
    waterTempC: 0,
    visibilityM: 0,
    weightsKg: 0,
    startPressureBar: 0,
    endPressureBar: 0,
    depthProfile: '0:0 60:3',
  }),
  'a tank without pressures': createLog({ tankL: 12, oxygenPercent: 32 }),
  'a withdrawn spot': createLog({ spotId: 'kr-withdrawn', countryCode: null }),
};

describe.each(['uddf', 'csv'])('importing a %s export', format => {
  function expectRoundTrip(log) {
    expect(planFileImport(exportLog(format, log))).toMatchObject({
      newDives: [{ log: omit(log, ['id']) }],
      errors: [],
    });
  }

  it.each(Object.entries(LOGS))('restores a log with %s', (_name, log) => {
    expectRoundTrip(log);
  });

  it('restores any text', () => {
    const unit = fc.constantFrom(...'a1 \'"=+-@,;<>?&/\t\n한🐢');
    fc.assert(
      fc.property(fc.string({ unit }), text =>
        expectRoundTrip(
          createLog({
            notes: text,
            buddy: text,
            suit: text,
            gear: text,
            spotName: `${text}.`,
          }),
        ),
      ),
      { seed: 1 },
    );
  });

  it('restores a My Spot that has the name of a catalogue spot', () => {
    const log = createLog({ spotKind: 'mine', spotId: crypto.randomUUID() });
    expect(planFileImport(exportLog(format, log)).newSpots).toMatchObject([
      { name: 'Munseom', lat: -8.6612, lon: 115.4501, countryCode: 'KR' },
    ]);
  });

  it('adds nothing to the logbook that it came from', () => {
    const log = createLog();
    const plan = planFileImport(exportLog(format, log), { savedLogs: [log] });
    expect(plan.newDives).toEqual([]);
  });
});

it.each(['=1+1', '+82 10', '-cold', '@buddy', '5/3', '007'])(
  'the CSV cell "%s" is marked as text',
  notes => {
    expect(exportLog('csv', createLog({ notes }))).toContain(`,"'${notes}",`);
  },
);

it('a negative number stays a number in CSV', () => {
  expect(exportLog('csv', createLog({ waterTempC: -1.5 }))).toContain(',-1.5,');
});

it('control characters that XML forbids are left out of UDDF', () => {
  expect(exportLog('uddf', createLog({ notes: 'a\u001Bb' }))).toContain(
    '<para>ab</para>',
  );
});

describe('UDDF has the elements that its schema requires', () => {
  it('a buddy has a last name', () => {
    expect(exportLog('uddf', createLog({ buddy: 'A' }))).toContain(
      '<firstname>A</firstname><lastname></lastname>',
    );
  });

  it('a tank has a start pressure', () => {
    expect(exportLog('uddf', createLog({ tankL: 12 }))).toContain(
      '<tankvolume>0.012</tankvolume><tankpressurebegin>0</tankpressurebegin>',
    );
  });
});
