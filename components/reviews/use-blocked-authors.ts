import { omit, union, without } from 'es-toolkit';
import { useStores } from '../common';

const NAMES_KEY = 'blockedAuthorNames';

/**
 * The profile syncs only the ids of blocked authors, so their names are kept on the phone that
 * blocked them. Every function reads the current account, and a write throws if storage fails.
 */
export function useBlockedAuthors() {
  const stores = useStores();

  function readNames(): Record<string, string> {
    return stores.account.getState().ownerStorage?.readValue(NAMES_KEY) ?? {};
  }

  function writeNames(names: Record<string, string>): void {
    stores.account.getState().ownerStorage?.writeValue(NAMES_KEY, names);
  }

  function updateIds(getNewIds: (ids: string[]) => string[]): void {
    const { profile, patchRecord } = stores.records.getState();
    if (profile) {
      // A guest can choose a review that turns out to be their own after Sign-in.
      const blockedAuthorIds = without(
        getNewIds(profile.blockedAuthorIds),
        profile.id,
      );
      patchRecord('profile', profile, { blockedAuthorIds });
    }
  }

  return {
    /** Falls back to the loaded reviews for an author who was blocked on another phone. */
    findAuthorName(authorId: string): string | null {
      const review = [...stores.reviews.getState().reviewsBySpotId.values()]
        .flatMap(({ page }) => page?.items ?? [])
        .find(item => item.authorId === authorId);
      return readNames()[authorId] ?? review?.authorDisplayName ?? null;
    },

    blockAuthor(authorId: string, name: string): void {
      writeNames({ ...readNames(), [authorId]: name });
      updateIds(ids => union(ids, [authorId]));
    },

    unblockAuthor(authorId: string): void {
      updateIds(ids => without(ids, authorId));
      writeNames(omit(readNames(), [authorId]));
    },
  };
}
