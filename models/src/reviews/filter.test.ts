import { expect, test } from 'vitest';
import { filterReviews } from './filter';

const READER = { id: 'reader', blockedAuthorIds: ['blocked'] };

test("a blocked author's review is omitted and counted", () => {
  expect(
    filterReviews([{ authorId: 'blocked' }, { authorId: null }], READER),
  ).toEqual({ visibleReviews: [{ authorId: null }], blockedCount: 1 });
});

test("the reader's own review is omitted without being counted", () => {
  expect(filterReviews([{ authorId: 'reader' }], READER)).toEqual({
    visibleReviews: [],
    blockedCount: 0,
  });
});
