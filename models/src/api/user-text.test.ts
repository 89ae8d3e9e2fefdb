import { expect, test } from 'vitest';
import { createUserTextSchema } from './user-text';

const schema = createUserTextSchema(10);

test('trims surrounding spaces', () => {
  expect(schema.parse('  문섬 ')).toBe('문섬');
});

test('accepts a surrogate pair', () => {
  expect(schema.parse('🐙')).toBe('🐙');
});

test.each([
  ['a NUL character', 'a\0b'],
  ['a lone surrogate', 'a\ud83d'],
])('rejects %s', (_description, text) => {
  expect(schema.safeParse(text).error.issues[0].message).toBe(
    'invalidCharacter',
  );
});
