import { useNavigation } from '@react-navigation/native';
import { emailSchema } from '@sumbi/models/accounts';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button, TextField, useAppStore, useErrorMessage } from '../common';

interface EmailFormProps {
  initialEmail: string;
  /** False for an expired session: the open screens and the queue belong to that account. */
  isEditable: boolean;
  onCodeSent(email: string): void;
}

export function EmailForm({
  initialEmail,
  isEditable,
  onCodeSent,
}: EmailFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const language = useAppStore('settings', state => state.language);
  const requestCode = useAppStore('account', state => state.requestCode);

  const form = useFormik({
    initialValues: { email: initialEmail },
    async onSubmit(values, { setErrors }) {
      const email = emailSchema.safeParse(values.email).data;
      if (!email) {
        setErrors({ email: t('signIn.email.invalid') });
        return;
      }
      try {
        await requestCode(email, language);
        onCodeSent(email);
      } catch (error) {
        setErrors({ email: getErrorMessage(error) });
      }
    },
  });

  return (
    <>
      <TextField
        label={t('signIn.email.label')}
        hint={t('signIn.email.hint')}
        error={form.errors.email}
        defaultValue={initialEmail}
        readOnly={!isEditable}
        onChangeText={form.handleChange('email')}
        onSubmitEditing={form.submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button
        label={t('signIn.email.submit')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        variant="text"
        label={t('signIn.privacyLink')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </>
  );
}
