import { expect, test } from 'vitest';
import { z } from 'zod';
import { getFieldErrors } from './errors';

test.each([
  ['tooLong', z.string().max(2), 'abc'],
  ['required', z.string().min(1), ''],
  ['tooLarge', z.number().max(2), 3],
  ['tooSmall', z.number().min(2), 1],
  ['invalid', z.number(), 'abc'],
])('reports the code %s', (expectedCode, fieldSchema, value) => {
  const { error } = z
    .object({ field: fieldSchema })
    .safeParse({ field: value });

  expect(getFieldErrors(error)).toEqual({ field: expectedCode });
});

test('uses the message of a refinement as its code', () => {
  const schema = z.object({
    count: z.number().refine(count => count % 2 === 0, 'notEven'),
  });

  expect(getFieldErrors(schema.safeParse({ count: 1 }).error)).toEqual({
    count: 'notEven',
  });
});

test('joins a nested path with dots', () => {
  const schema = z.object({ items: z.array(z.object({ id: z.string() })) });

  expect(getFieldErrors(schema.safeParse({ items: [{}] }).error)).toEqual({
    'items.0.id': 'invalid',
  });
});
