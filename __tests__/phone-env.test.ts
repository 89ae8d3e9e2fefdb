import { transformSync } from '@babel/core';
import { afterEach, expect, test, vi } from 'vitest';
import { validateReleaseEnv } from '../phone-env';

function compileSource(source: string) {
  return transformSync(source, { filename: 'native/example.ts' })?.code;
}

afterEach(() => vi.unstubAllEnvs());

test('a phone variable is compiled into the app', () => {
  vi.stubEnv('SUMBI_API_URL', 'https://api.example.com');
  expect(compileSource('use(process.env.SUMBI_API_URL);')).toBe(
    'use("https://api.example.com");',
  );
});

test('a server variable is not compiled into the app', () => {
  vi.stubEnv('SCORER_API_KEY', 'secret');
  expect(compileSource('use(process.env.SCORER_API_KEY);')).toBe(
    'use(process.env.SCORER_API_KEY);',
  );
});

test('a release build accepts an https:// API URL', () => {
  expect(() =>
    validateReleaseEnv({ SUMBI_API_URL: 'https://api.example.com' }),
  ).not.toThrow();
});

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release build rejects the API URL "%s"',
  apiUrl => {
    expect(() => validateReleaseEnv({ SUMBI_API_URL: apiUrl })).toThrow(
      'requires an https:// URL in SUMBI_API_URL',
    );
  },
);
