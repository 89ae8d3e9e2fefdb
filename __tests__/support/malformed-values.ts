import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

const malformedTexts = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '-1',
    '1e400',
    '9'.repeat(30),
    '__proto__',
    "'; --",
    '0000-01-01T00:00:00Z',
    '2026-02-30T10:30',
    'a'.repeat(3000),
  ),
  fc.string({ unit: 'binary', maxLength: 20 }),
);

/** JSON source rather than values, because JSON.stringify cannot produce all of them. */
const malformedJson = fc.oneof(
  malformedTexts.map(text => JSON.stringify(text)),
  fc.constantFrom(
    'null',
    '"\\ud800"',
    '["\\u0000"]',
    '[null]',
    '-0',
    '0.5',
    '1e-400',
    '1e308',
    '-1e400',
    '2147483648',
    '9007199254740993',
    '{"__proto__":{"id":1}}',
    '{"toString":null,"length":1e9}',
    '['.repeat(20_000) + ']'.repeat(20_000),
    '{"id":',
  ),
  fc.json({ maxDepth: 2 }),
);

/** Generates the JSON of `value` with one malformed value at any depth. */
export function createMalformedBodies(value) {
  if (Array.isArray(value) && value.length > 0) {
    return fc.oneof(malformedJson, {
      arbitrary: createMalformedBodies(value[0]).map(json => `[${json}]`),
      weight: 3,
    });
  }
  if (!isPlainObject(value)) {
    return malformedJson;
  }
  // Of two fields with one name, JSON.parse keeps the last.
  const openObject = JSON.stringify(value).slice(0, -1);
  return fc.oneof(
    malformedJson,
    ...Object.entries(value).map(([name, field]) =>
      createMalformedBodies(field).map(
        json => `${openObject},"${name}":${json}}`,
      ),
    ),
  );
}

/** Percent-encoded, validly or not. */
export const malformedSegments = fc.oneof(
  malformedTexts.map(encodeURIComponent),
  fc.constantFrom('%', '%00', '%C0%80', '%ED%A0%80', '..%2F..%2Fhealth'),
);

export const malformedQueries = fc
  .tuple(malformedSegments, fc.constantFrom('=', '[]=', '[a]='), fc.nat(1))
  .map(([value, separator, repeatCount]) =>
    ['cursor', 'sinceRevision', 'variant']
      .map(name => `${name}${separator}${value}&`.repeat(1 + repeatCount))
      .join(''),
  );

export const malformedHeaders = fc.constantFrom(
  { 'Accept-Encoding': ';q=a' },
  { Authorization: 'Bearer ÿ' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unknown' },
  { 'Content-Type': ';' },
  { 'Content-Type': 'application/json; charset=utf-99' },
  { 'Content-Type': 'text/plain' },
  { 'Idempotency-Key': '' },
  { 'Idempotency-Key': 'ÿ'.repeat(3000) },
  { 'If-None-Match': '"' },
  { Range: 'bytes=5-1' },
  { Range: `bytes=-${'9'.repeat(30)}` },
  { 'X-Forwarded-For': 'not an address' },
);
