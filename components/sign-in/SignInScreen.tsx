import { delay } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  PAGE_MARGIN,
  RADII,
} from '../../stylesheets/theme';
import { IconButton, Text, useStores, Wordmark } from '../common';
import type { ScreenProps } from '../navigation';
import { CodeForm } from './CodeForm';
import { DisplayNameForm } from './DisplayNameForm';
import { EmailForm } from './EmailForm';

/** How long the pending action waits for the account's records, such as the review that it edits. */
const FIRST_SYNC_TIMEOUT_MS = 3000;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stores = useStores();
  const [{ account: previousAccount, sessionStatus }] = useState(
    stores.account.getState,
  );
  const [email, setEmail] = useState(previousAccount?.email ?? '');
  const [step, setStep] = useState<'email' | 'code' | 'displayName'>(
    sessionStatus === 'active' ? 'displayName' : 'email',
  );

  useEffect(
    () => () => stores.signIn.setState({ pendingAction: undefined }),
    [stores],
  );

  function completeSignIn() {
    // The user can close the screen while a request is in progress.
    if (navigation.isFocused()) {
      const { pendingAction } = stores.signIn.getState();
      navigation.goBack();
      pendingAction?.();
    }
  }

  async function handleVerified() {
    if (stores.records.getState().profile?.displayName) {
      await Promise.race([
        stores.records.getState().syncRecords(),
        delay(FIRST_SYNC_TIMEOUT_MS),
      ]);
      completeSignIn();
    } else {
      setStep('displayName');
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <IconButton
        icon="close"
        color="onPrimary"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + PAGE_MARGIN },
        ]}
      >
        <View style={styles.brand}>
          <Wordmark height={48} />
          {step === 'email' && (
            <Text
              variant="rowTitle"
              weight="regular"
              color="onPrimary"
              align="center"
            >
              {t(
                sessionStatus === 'expired'
                  ? 'signIn.sessionExpired'
                  : 'signIn.tagline',
              )}
            </Text>
          )}
        </View>
        <View style={styles.card}>
          <Text variant="figure" color="accent" role="heading">
            {t(`signIn.${step}.title`)}
          </Text>
          {step === 'email' && (
            <EmailForm
              initialEmail={email}
              isEditable={previousAccount === null}
              onCodeSent={sentEmail => {
                setEmail(sentEmail);
                setStep('code');
              }}
            />
          )}
          {step === 'code' && (
            <CodeForm
              email={email}
              onChangeEmail={
                previousAccount ? undefined : () => setStep('email')
              }
              onVerified={handleVerified}
            />
          )}
          {step === 'displayName' && (
            <DisplayNameForm
              submitLabel={t('common.done')}
              onSaved={completeSignIn}
            />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.primary },
  closeButton: { marginLeft: 4 },
  content: { flexGrow: 1, gap: 20, paddingHorizontal: PAGE_MARGIN },
  // Takes part of the free height, and none when the keyboard is open.
  brand: {
    flexGrow: 0.35,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: PAGE_MARGIN,
  },
  card: {
    gap: 12,
    padding: PAGE_MARGIN,
    borderRadius: RADII.large,
    backgroundColor: colors.background,
  },
}));
