import { expect, test } from 'vitest';
import {
  getSyncErrorResolution,
  omitDependentErrors,
} from './error-resolution';

test.each([
  ['diveLog', 'validationFailed', 'invalid', 'correct'],
  ['mySpot', 'recordDeleted', 'deleted', 'saveAsNew'],
  ['diveLog', 'limitExceeded', 'accountLimit', 'retry'],
  ['mediaItem', 'limitExceeded', 'mediaLimit', 'retry'],
  ['mediaItem', 'recordDeleted', 'logDeleted', null],
  ['review', 'notFound', 'notInCatalog', null],
  ['profile', 'badRequest', 'invalid', 'retry'],
])(
  'a %s rejected with %s has cause %s and action %s',
  (type, code, cause, action) => {
    expect(getSyncErrorResolution({ type, code, fields: {} })).toEqual({
      cause,
      action,
    });
  },
);

test('only the media errors of a rejected log are omitted', () => {
  const syncErrors = [
    { type: 'diveLog', recordId: 'log-1', record: {} },
    { type: 'mediaItem', recordId: 'photo-1', record: { logId: 'log-1' } },
    { type: 'mediaItem', recordId: 'photo-2', record: { logId: 'log-2' } },
  ];

  expect(omitDependentErrors(syncErrors).map(error => error.recordId)).toEqual([
    'log-1',
    'photo-2',
  ]);
});
