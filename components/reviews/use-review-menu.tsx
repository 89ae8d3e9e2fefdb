import { REPORT_REASONS, type Review } from '@sumbi/models/reviews';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '../common';
import { useRunSignedIn } from '../sign-in';
import { getAuthorName } from './ReviewRow';
import { useReviewActions } from './use-review-actions';

function ReviewMenuSheet({
  review,
  onClose,
}: {
  review: Review;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const runSignedIn = useRunSignedIn();
  const { reportReview, blockAuthor } = useReviewActions();
  const [isOpen, setIsOpen] = useState(true);
  const [step, setStep] = useState<'menu' | 'report'>('menu');
  const chosenActionRef = useRef<() => void>(undefined);
  const { authorId } = review;
  const name = getAuthorName(review, t);

  /** `action` runs once the sheet has closed, because the sheet would cover Sign-in and toasts. */
  function chooseAction(action: () => void) {
    chosenActionRef.current = action;
    setIsOpen(false);
  }

  function handleClose() {
    onClose();
    if (chosenActionRef.current) {
      runSignedIn(chosenActionRef.current);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(`reviews.${step}.title`, { name })}
      hasMargin={false}
      onClose={handleClose}
    >
      {step === 'menu' && (
        <ListRow
          icon="flag-outline"
          title={t('reviews.menu.report')}
          subtitle={t('reviews.menu.reportHint')}
          onPress={() => setStep('report')}
        />
      )}
      {step === 'menu' && authorId !== null && (
        <ListRow
          icon="account-cancel-outline"
          title={t('reviews.menu.block')}
          subtitle={t('reviews.menu.blockHint')}
          onPress={() => chooseAction(() => blockAuthor(authorId, name))}
        />
      )}
      {step === 'report' &&
        REPORT_REASONS.map(reason => (
          <ListRow
            key={reason}
            title={t(`reviews.report.reasons.${reason}`)}
            onPress={() => chooseAction(() => reportReview(review.id, reason))}
          />
        ))}
    </Sheet>
  );
}

/** The caller renders `menuSheet` once, outside its list of reviews. */
export function useReviewMenu() {
  const [review, setReview] = useState<Review>();
  return {
    openMenu: setReview,
    menuSheet: review && (
      <ReviewMenuSheet review={review} onClose={() => setReview(undefined)} />
    ),
  };
}
