import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/device-services';

export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
