import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@sumbi/models/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RequestError } from '../../services/api-client';
import {
  Button,
  Text,
  TextField,
  useAppStore,
  useErrorMessage,
} from '../common';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_S = 30;

interface CodeFormProps {
  email: string;
  onChangeEmail?(): void;
  onVerified(): Promise<void>;
}

/** A pasted code can contain spaces, hyphens or full-width digits. */
function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export function CodeForm({ email, onChangeEmail, onVerified }: CodeFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const language = useAppStore('settings', state => state.language);
  const requestCode = useAppStore('account', state => state.requestCode);
  const verifyCode = useAppStore('account', state => state.verifyCode);
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  async function runRequest(sendRequest: () => Promise<void>) {
    if (isBusy) {
      return;
    }
    setErrorMessage(undefined);
    setIsBusy(true);
    try {
      await sendRequest();
    } catch (error) {
      const fieldError = error instanceof RequestError && error.fields?.code;
      setErrorMessage(
        fieldError === 'incorrectCode' || fieldError === 'expiredCode'
          ? t(`signIn.code.${fieldError}`)
          : getErrorMessage(error),
      );
    }
    setIsBusy(false);
  }

  function submitCode(digits: string) {
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      runRequest(() => verifyCode(email, digits).then(onVerified));
    } else {
      setErrorMessage(t('signIn.code.incomplete'));
    }
  }

  async function resendCode() {
    await requestCode(email, language);
    restartCountdown();
    setCode('');
    setResendCount(resendCount + 1);
  }

  function handleChangeText(text: string) {
    const digits = extractDigits(text);
    setCode(digits);
    if (digits !== code && digits.length === SIGN_IN_CODE_LENGTH) {
      submitCode(digits);
    }
  }

  return (
    <>
      <Text>
        {t('signIn.code.sent', { email, minutes: SIGN_IN_CODE_LIFETIME_MIN })}
      </Text>
      <TextField
        // The key clears the digits of the replaced code.
        key={resendCount}
        label={t('signIn.code.label')}
        error={errorMessage}
        onChangeText={handleChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={t('signIn.code.submit')}
        isBusy={isBusy}
        onPress={() => submitCode(code)}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          label={
            remainingS > 0
              ? t('signIn.code.resendIn', { seconds: remainingS })
              : t('signIn.code.resend')
          }
          disabled={remainingS > 0}
          onPress={() => runRequest(resendCode)}
        />
        {onChangeEmail && (
          <Button
            variant="text"
            label={t('signIn.code.changeEmail')}
            onPress={onChangeEmail}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
