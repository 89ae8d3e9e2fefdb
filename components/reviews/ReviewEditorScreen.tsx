import { getFieldErrors } from '@sumbi/models/api';
import { MAX_REVIEW_TEXT_LENGTH, ownReviewSchema } from '@sumbi/models/reviews';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  ConfirmDialog,
  DiscardChangesGuard,
  Field,
  Notice,
  ScrollScreen,
  TextField,
  useAppStore,
  useFieldErrorMessage,
  useTrySave,
} from '../common';
import type { ScreenProps } from '../navigation';
import { SpotTitle } from './SpotTitle';
import { StarInput } from './Stars';

const formSchema = ownReviewSchema.pick({ stars: true, text: true });

/** Indexed by the number of stars. */
const STAR_MEANINGS = [
  'none',
  'poor',
  'fair',
  'good',
  'great',
  'outstanding',
] as const;

function validateForm(values: object) {
  const { error } = formSchema.safeParse(values);
  return error ? getFieldErrors(error) : {};
}

function DeleteReviewButton({ onDelete }: { onDelete(): void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="delete-outline"
        label={t('reviews.editor.delete')}
        onPress={() => {
          Keyboard.dismiss();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('reviews.editor.deleteTitle')}
        message={t('reviews.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
      />
    </>
  );
}

export function ReviewEditorScreen({
  route,
  navigation,
}: ScreenProps<'ReviewEditor'>) {
  const { spotId } = route.params;
  const { t } = useTranslation();
  const trySave = useTrySave();
  const getFieldErrorMessage = useFieldErrorMessage();
  const saveRecord = useAppStore('records', state => state.saveRecord);
  const deleteRecord = useAppStore('records', state => state.deleteRecord);
  const name = useAppStore('records', state => state.profile?.displayName);
  const review = useAppStore('records', state =>
    state.records.review.get(spotId),
  );

  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const form = useFormik({
    initialValues: { stars: review?.stars ?? 0, text: review?.text ?? '' },
    validate: validateForm,
    onSubmit(values) {
      const input = { ...values, spotId, createdAt: review?.createdAt };
      setIsFinished(trySave(() => saveRecord('review', input)));
    },
  });
  const { stars, text } = form.values;
  const isRatingMissing = form.submitCount > 0 && form.errors.stars;

  function deleteReview() {
    setIsFinished(trySave(() => deleteRecord('review', spotId)));
  }

  return (
    <ScrollScreen
      footer={
        <Button
          label={t(review ? 'common.save' : 'reviews.editor.post')}
          disabled={isFinished}
          onPress={() => {
            // The keyboard can hide the error of the stars.
            Keyboard.dismiss();
            form.submitForm();
          }}
        />
      }
    >
      <SpotTitle spotId={spotId} />
      <Field
        label={t('reviews.editor.stars')}
        hint={t(`reviews.editor.meanings.${STAR_MEANINGS[stars] ?? 'none'}`)}
        error={isRatingMissing ? t('reviews.editor.starsRequired') : undefined}
      >
        <StarInput
          stars={stars}
          onChange={value => form.setFieldValue('stars', value)}
        />
      </Field>
      <TextField
        multiline
        label={t('reviews.editor.text')}
        placeholder={t('reviews.editor.placeholder')}
        hint={t('reviews.editor.length', {
          length: text.trim().length,
          maxLength: MAX_REVIEW_TEXT_LENGTH,
        })}
        error={getFieldErrorMessage(form.errors.text, {
          maxLength: MAX_REVIEW_TEXT_LENGTH,
        })}
        defaultValue={text}
        onChangeText={form.handleChange('text')}
      />
      <Notice icon="earth" message={t('reviews.editor.publicNote', { name })} />
      {review && !isFinished && <DeleteReviewButton onDelete={deleteReview} />}
      <DiscardChangesGuard hasChanges={form.dirty && !isFinished} />
    </ScrollScreen>
  );
}
