import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../common';

/** Returns a function that opens Sign-in and runs `pendingAction` unless the user cancels. */
export function useOpenSignIn(): (pendingAction: () => void) => void {
  const navigation = useNavigation();
  const stores = useStores();

  return useCallback(
    pendingAction => {
      stores.signIn.setState({ pendingAction });
      navigation.navigate('SignIn');
    },
    [navigation, stores],
  );
}
