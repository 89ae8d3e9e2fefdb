import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from './app-context';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesGuardProps {
  /** It must render as false before the form navigates away after a save. */
  hasChanges: boolean;
  onDiscard?(): void;
}

/** Asks before the back button, the back gesture or any other navigation removes a form with unsaved input. */
export function DiscardChangesGuard({
  hasChanges,
  onDiscard,
}: DiscardChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    if (stores.account.getState().account) {
      setBlockedAction(data.action);
    } else {
      // The account was deleted on another phone, so nothing can be saved.
      navigation.dispatch(data.action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      onCancel={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
