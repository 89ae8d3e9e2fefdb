import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Button } from './Button';
import { Text } from './Text';

/** A picker is open while it is mounted. The caller unmounts it when either callback is called. */
export interface DateTimePickerProps {
  /** The part of `dateTime` that the user picks. The other part is kept. */
  mode: 'date' | 'time';
  title: string;
  /** A wall-clock time such as "2026-03-01T00:30". No time zone applies to it. */
  dateTime: string;
  /** Limits the date only, because Android's time dialog has no maximum. */
  maxDateTime: string;
  onConfirm(dateTime: string): void;
  onCancel(): void;
}

interface DateTimeDialogProps {
  title: string;
  onDone(): void;
  onCancel(): void;
}

/** Frames a picker that has no dialog of its own. A sheet's drag gesture would compete with the wheels. */
export function DateTimeDialog({
  title,
  onDone,
  onCancel,
  children,
}: PropsWithChildren<DateTimeDialogProps>) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <Text variant="figure" role="heading" align="center">
            {title}
          </Text>
          {children}
          <Button label={t('common.done')} onPress={onDone} />
          <Button
            label={t('common.cancel')}
            variant="text"
            onPress={onCancel}
          />
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

// The narrow margins fit the 320-point calendar of iOS on a 360-point screen.
const styles = StyleSheet.create({
  dialog: { marginHorizontal: 8 },
  content: { gap: 8, paddingHorizontal: 12, paddingBottom: 8 },
});
