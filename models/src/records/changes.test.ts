import { expect, test } from 'vitest';
import { changePageSchema } from './changes';

const DELETION = { type: 'favorite', id: 'kr-munseom', record: null };

function parsePage(items) {
  return changePageSchema.safeParse({ epoch: 'epoch', revision: 2, items });
}

test('a change of an unknown record type is skipped', () => {
  const { data } = parsePage([
    { type: 'certificate', id: '1', record: {} },
    DELETION,
  ]);
  expect(data.items).toEqual([DELETION]);
});

test('an invalid record of a known type fails the page', () => {
  const { success } = parsePage([{ type: 'diveLog', id: '1', record: {} }]);
  expect(success).toBe(false);
});
