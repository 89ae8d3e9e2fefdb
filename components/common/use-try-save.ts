import { useCallback } from 'react';
import { useAppStore } from './app-context';
import { useErrorMessage } from './use-error-message';

/** Returns a function that runs a write to device storage. If the write throws, it shows a toast and returns false. */
export function useTrySave(): (save: () => void) => boolean {
  const showToast = useAppStore('toast', state => state.showToast);
  const getErrorMessage = useErrorMessage();

  return useCallback(
    save => {
      try {
        save();
        return true;
      } catch (error) {
        showToast({ message: getErrorMessage(error) });
        return false;
      }
    },
    [showToast, getErrorMessage],
  );
}
