import { useCallback } from 'react';
import { useStores } from '../common';
import { useOpenSignIn } from './use-open-sign-in';

/**
 * Returns a function that runs `action` at once for a signed-in user, and after Sign-in
 * for a guest. `action` must read records through `getState()`, because sign-in replaces them.
 */
export function useRunSignedIn(): (action: () => void) => void {
  const openSignIn = useOpenSignIn();
  const stores = useStores();

  return useCallback(
    action => {
      if (stores.records.getState().profile?.displayName) {
        action();
      } else {
        openSignIn(action);
      }
    },
    [openSignIn, stores],
  );
}
