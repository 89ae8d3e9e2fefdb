import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountState } from '../../stores/account-store';
import { useStores } from '../common';

/** Opens Sign-in when the session expires, closes an erased account's screens and announces a deletion. */
export function SessionWatcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();

  const handleAccountChange = useEffectEvent(
    (
      { account, sessionStatus, deletedAccountId }: AccountState,
      previous: AccountState,
    ) => {
      if (sessionStatus === 'expired' && previous.sessionStatus !== 'expired') {
        navigation.navigate('SignIn');
      }
      if (!account && previous.account && navigation.getState()?.index) {
        navigation.dispatch(StackActions.popToTop());
      }
      if (deletedAccountId && deletedAccountId !== previous.deletedAccountId) {
        stores.toast
          .getState()
          .showToast({ message: t('settings.deleteAccount.deleted') });
        stores.reviews.getState().evictAuthorPages(deletedAccountId);
      }
    },
  );
  useEffect(
    () =>
      stores.account.subscribe((state, previous) =>
        handleAccountChange(state, previous),
      ),
    [stores],
  );

  return null;
}
