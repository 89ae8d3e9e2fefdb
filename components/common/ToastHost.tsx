import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADII } from '../../stylesheets/theme';
import { useAppStore } from './app-context';
import { useIosAnnouncement } from './use-ios-announcement';

function CurrentToast() {
  const toast = useAppStore('toast', state => state.toasts[0]);
  const dismissToast = useAppStore('toast', state => state.dismissToast);
  useIosAnnouncement(toast?.message);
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

/** Stays mounted between toasts, because `KeyboardAvoidingView` misses a keyboard that is already open. */
export function ToastHost() {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={styles.visibleArea}>
        <CurrentToast />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  visibleArea: { flex: 1, pointerEvents: 'box-none' },
  // Clears the tab bar and a screen's footer button.
  wrapper: { bottom: 72 },
  toast: { borderRadius: RADII.large },
});
