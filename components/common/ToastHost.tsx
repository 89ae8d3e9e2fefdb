import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADII } from '../../stylesheets/theme';
import { useAppStore } from './app-context';

export function ToastHost() {
  const toast = useAppStore('toast', state => state.toasts[0]);
  const dismissToast = useAppStore('toast', state => state.dismissToast);
  if (!toast) {
    return null;
  }
  return (
    <Snackbar
      key={toast.id}
      visible
      action={toast.action}
      duration={
        toast.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT
      }
      onDismiss={() => dismissToast(toast.id)}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a screen's footer button.
  wrapper: { bottom: 72 },
  toast: { borderRadius: RADII.large },
});
