import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../common';

/** Opens Sign-in when the session expires, and closes an account's screens when its data is erased. */
export function SessionWatcher() {
  const navigation = useNavigation();
  const stores = useStores();

  useEffect(
    () =>
      stores.account.subscribe((state, previous) => {
        if (
          state.sessionStatus === 'expired' &&
          previous.sessionStatus !== 'expired'
        ) {
          navigation.navigate('SignIn');
        } else if (
          previous.account &&
          !state.account &&
          navigation.getState()?.index
        ) {
          navigation.dispatch(StackActions.popToTop());
        }
      }),
    [navigation, stores],
  );

  return null;
}
