import { numberDives } from '@sumbi/models/logbook';
import { createTimestamps, diveLogSchema } from '@sumbi/models/records';
import { createLogInput } from './records';

export function createDiveLog(overrides = {}) {
  return diveLogSchema.parse({
    ...createTimestamps(new Date('2026-03-01T12:00Z')),
    ...createLogInput(overrides),
  });
}

/** Creates one numbered dive for each element. Dives without a `dateTime` keep the given order. */
export function createNumberedDives(overridesList) {
  const logs = overridesList.map((overrides, index) =>
    createDiveLog({ createdAt: new Date(index).toISOString(), ...overrides }),
  );
  return numberDives(logs, 0);
}
