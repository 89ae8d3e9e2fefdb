import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Sentry from '@sentry/react-native';
import { startCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const STACKTRACE = {
  frames: [{ function: 'saveDiveLog', lineno: 1, colno: 52_114 }],
};
const EVENT: Sentry.ErrorEvent = {
  type: undefined,
  release: 'app.sumbi@1.0.0+1',
  exception: {
    values: [
      { type: 'SyntaxError', value: 'PRIVATE note', stacktrace: STACKTRACE },
    ],
  },
  message: 'PRIVATE message',
  user: { email: 'PRIVATE@example.com' },
  request: { url: 'https://api.example.com/PRIVATE' },
  breadcrumbs: [{ category: 'console', message: 'PRIVATE log' }],
  extra: { __serialized__: { buddy: 'PRIVATE name' } },
  contexts: {
    device: { model: 'iPhone17,1', name: 'PRIVATE iPhone' },
    os: { name: 'iOS' },
  },
};

function getSentryOptions() {
  startCrashReporter('https://key@sentry.example.com/1');
  return jest.mocked(Sentry.init).mock.lastCall![0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('Sentry does not start without a DSN', () => {
  startCrashReporter('');
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry collects no sessions, breadcrumbs or screenshots', () => {
  expect(getSentryOptions()).toMatchObject({
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
  });
});

test('a report contains no user content', () => {
  const report = getSentryOptions().beforeSend!(EVENT, {});
  expect(JSON.stringify(report)).not.toContain('PRIVATE');
});

test('a report keeps the error type, stack trace, release and device model', () => {
  expect(getSentryOptions().beforeSend!(EVENT, {})).toEqual({
    release: 'app.sumbi@1.0.0+1',
    exception: { values: [{ type: 'SyntaxError', stacktrace: STACKTRACE }] },
    contexts: { device: { model: 'iPhone17,1' }, os: { name: 'iOS' } },
  });
});
