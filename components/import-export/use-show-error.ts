import { useAppStore, useErrorMessage } from '../common';

export function useShowError(): (error: unknown) => void {
  const showToast = useAppStore('toast', state => state.showToast);
  const getErrorMessage = useErrorMessage();
  return error => showToast({ message: getErrorMessage(error) });
}
