import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../common';

/**
 * Returns a function that runs `action` at once for a signed-in user, and after Sign-in
 * for a guest. `action` must read records through `getState()`, because sign-in replaces them.
 */
export function useRunSignedIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const stores = useStores();

  return useCallback(
    action => {
      if (stores.records.getState().profile?.displayName) {
        action();
      } else {
        stores.signIn.setState({ pendingAction: action });
        navigation.navigate('SignIn');
      }
    },
    [navigation, stores],
  );
}
