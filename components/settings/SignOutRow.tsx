import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ListRow, useAppStore, useTrySave } from '../common';
import { useUnsentFileCount } from '../media';

/** Asks first if signing out would erase changes that the server does not have. */
export function SignOutRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const trySave = useTrySave();
  const signOut = useAppStore('account', state => state.signOut);
  const unsyncedRecordCount = useAppStore(
    'records',
    state => state.pendingCount + state.syncErrors.length,
  );
  const unsyncedCount = unsyncedRecordCount + useUnsentFileCount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="logout"
        title={t('settings.signOut.title')}
        subtitle={email}
        onPress={() =>
          unsyncedCount > 0 ? setIsConfirming(true) : trySave(signOut)
        }
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('settings.signOut.confirmTitle')}
        message={t('settings.signOut.confirmMessage', { count: unsyncedCount })}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={() => trySave(signOut)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
