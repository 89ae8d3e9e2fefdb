import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { createThemedStyles } from '../../stylesheets/theme';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  // The keyboard would cover the dialog's buttons.
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  if (!isOpen) {
    return null;
  }
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <Text variant="figure" role="heading">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'filled'}
            onPress={onConfirm}
            style={styles.confirmButton}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="tonal"
            onPress={onCancel}
          />
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: { borderWidth: 1, borderColor: colors.divider },
  content: { gap: 8 },
  confirmButton: { marginTop: 12 },
}));
