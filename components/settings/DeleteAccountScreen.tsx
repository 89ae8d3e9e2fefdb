import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ScrollScreen,
  Text,
  TextField,
  useAppStore,
  useErrorMessage,
} from '../common';
import { ExportOffer } from '../import-export';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deleteAccount = useAppStore('account', state => state.deleteAccount);
  const showToast = useAppStore('toast', state => state.showToast);
  const [typedText, setTypedText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const word = t('settings.deleteAccount.confirmationWord');

  async function submitDeletion() {
    setIsBusy(true);
    try {
      await deleteAccount();
      showToast({ message: t('settings.deleteAccount.deleted') });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsBusy(false);
    }
  }

  return (
    <ScrollScreen
      footer={
        <Button
          variant="destructive"
          label={t('settings.deleteAccount.submit')}
          disabled={typedText.normalize('NFKC').trim().toUpperCase() !== word}
          isBusy={isBusy}
          onPress={submitDeletion}
        />
      }
    >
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
    </ScrollScreen>
  );
}
