import { randomUUID } from 'node:crypto';

export function createLogInput(overrides = {}) {
  return {
    id: randomUUID(),
    spotId: 'kr-munseom',
    spotKind: 'catalog',
    spotName: 'Munseom',
    countryCode: 'KR',
    dateTime: '2026-03-01T10:30',
    activity: 'scuba',
    maxDepthM: 18,
    durationMin: 45,
    ...overrides,
  };
}

export function createLogInputs(count, overrides = {}) {
  return Array.from({ length: count }, () => createLogInput(overrides));
}

export function createPhotoInput(logId) {
  return { id: randomUUID(), logId, kind: 'photo' };
}
