import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../services/api-client';
import {
  Button,
  ScrollScreen,
  Text,
  TextField,
  useAppStore,
  useErrorMessage,
} from '../common';
import { ExportOffer } from '../import-export';
import { useOpenSignIn } from '../sign-in';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deleteAccount = useAppStore('account', state => state.deleteAccount);
  const openSignIn = useOpenSignIn();
  const [typedText, setTypedText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const word = t('settings.deleteAccount.confirmationWord');

  /** On success, `SessionWatcher` closes the screen. */
  async function submitDeletion() {
    setErrorMessage(undefined);
    setIsBusy(true);
    try {
      await deleteAccount();
    } catch (error) {
      setIsBusy(false);
      if (error instanceof RequestError && error.code === 'unauthorized') {
        openSignIn(submitDeletion);
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }
  }

  return (
    <ScrollScreen>
      <Text variant="figure" color="error">
        {t('settings.deleteAccount.warning')}
      </Text>
      <Text>{t('settings.deleteAccount.consequences')}</Text>
      <ExportOffer />
      <TextField
        label={t('settings.deleteAccount.label', { word })}
        error={errorMessage}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        variant="destructive"
        label={t('settings.deleteAccount.submit')}
        disabled={typedText.normalize('NFKC').trim().toUpperCase() !== word}
        isBusy={isBusy}
        onPress={submitDeletion}
      />
    </ScrollScreen>
  );
}
