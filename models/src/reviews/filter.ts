import { partition } from 'es-toolkit';
import type { Profile } from '../accounts';
import type { Review } from './review';

/** Omits the reviews of blocked authors and the reader's own. `reader` is null for a guest. */
export function filterReviews(
  reviews: Review[],
  reader: Profile | null,
): { visibleReviews: Review[]; blockedCount: number } {
  if (reader === null) {
    return { visibleReviews: reviews, blockedCount: 0 };
  }
  const [blockedReviews, visibleReviews] = partition(
    reviews.filter(({ authorId }) => authorId !== reader.id),
    ({ authorId }) =>
      authorId !== null && reader.blockedAuthorIds.includes(authorId),
  );
  return { visibleReviews, blockedCount: blockedReviews.length };
}
