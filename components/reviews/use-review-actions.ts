import type { ReportReason } from '@sumbi/models/reviews';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../services/api-client';
import { useAppStore, useErrorMessage, useStores, useTrySave } from '../common';
import { useOpenSignIn } from '../sign-in';
import { useBlockedAuthors } from './use-blocked-authors';

/** The actions of a review's menu. Each shows its outcome in a toast. */
export function useReviewActions() {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();
  const stores = useStores();
  const trySave = useTrySave();
  const getErrorMessage = useErrorMessage();
  const blockedAuthors = useBlockedAuthors();
  const showToast = useAppStore('toast', state => state.showToast);

  async function reportReview(reviewId: string, reason: ReportReason) {
    try {
      await stores.reviews.getState().reportReview(reviewId, reason);
      showToast({ message: t('reviews.report.sent') });
    } catch (error) {
      const code = error instanceof RequestError ? error.code : undefined;
      if (code === 'unauthorized') {
        openSignIn(() => reportReview(reviewId, reason));
      } else if (code === 'notFound') {
        showToast({ message: t('reviews.report.alreadyRemoved') });
      } else {
        showToast({ message: getErrorMessage(error) });
      }
    }
  }

  function blockAuthor(authorId: string, name: string) {
    if (trySave(() => blockedAuthors.blockAuthor(authorId, name))) {
      showToast({
        message: t('reviews.blocked.done', { name }),
        action: {
          label: t('reviews.blocked.undo'),
          onPress: () => trySave(() => blockedAuthors.unblockAuthor(authorId)),
        },
      });
    }
  }

  return { reportReview, blockAuthor };
}
