import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
} from '@sumbi/models/accounts';
import { getFieldErrors } from '@sumbi/models/api';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  TextField,
  useAppStore,
  useFieldErrorMessage,
  useTrySave,
} from '../common';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved(): void;
}) {
  const { t } = useTranslation();
  const trySave = useTrySave();
  const getFieldErrorMessage = useFieldErrorMessage();
  const profile = useAppStore('records', state => state.profile);
  const patchRecord = useAppStore('records', state => state.patchRecord);

  const form = useFormik({
    initialValues: { displayName: profile?.displayName ?? '' },
    onSubmit(values, { setErrors }) {
      const { data, error } = formSchema.safeParse(values);
      if (error) {
        setErrors(getFieldErrors(error));
      } else if (
        profile &&
        trySave(() => patchRecord('profile', profile, data))
      ) {
        onSaved();
      }
    },
  });

  return (
    <>
      <TextField
        label={t('signIn.displayName.label')}
        hint={t('signIn.displayName.hint')}
        error={getFieldErrorMessage(form.errors.displayName, {
          maxLength: MAX_DISPLAY_NAME_LENGTH,
        })}
        defaultValue={form.initialValues.displayName}
        onChangeText={form.handleChange('displayName')}
        onSubmitEditing={form.submitForm}
        autoCorrect={false}
        returnKeyType="done"
        autoFocus
      />
      <Button label={submitLabel} onPress={form.submitForm} />
    </>
  );
}
