import { expect, test } from 'vitest';
import { configSchema, parseEnvironment } from './config';

const schema = configSchema.pick({ PORT: true, WEATHER_API_URL: true });
const WEATHER_API_URL = 'http://127.0.0.1:8080';

test('names a missing variable', () => {
  expect(() => parseEnvironment(schema, {})).toThrow(
    'Environment variable WEATHER_API_URL is not set.',
  );
});

test('names an invalid variable without its value', () => {
  expect(() => parseEnvironment(schema, { WEATHER_API_URL: 'secret' })).toThrow(
    /^Environment variable WEATHER_API_URL must be an http:\/\/ or https:\/\/ URL\.$/,
  );
});

test('treats an empty variable as unset', () => {
  expect(parseEnvironment(schema, { WEATHER_API_URL, PORT: '' }).PORT).toBe(
    3000,
  );
});

test('converts a numeric variable', () => {
  expect(parseEnvironment(schema, { WEATHER_API_URL, PORT: '8000' }).PORT).toBe(
    8000,
  );
});
