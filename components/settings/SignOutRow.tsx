import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listDraftTargets } from '../../services/log-drafts';
import { ConfirmDialog, ListRow, useAppStore, useTrySave } from '../common';
import { useUnsentFileCount } from '../media';

/** Counts the records, files and log drafts that exist only on this phone. */
function useUnsyncedCount(): number {
  const recordCount = useAppStore(
    'records',
    state => state.pendingCount + state.syncErrors.length,
  );
  const storage = useAppStore('account', state => state.ownerStorage);
  const draftCount = storage ? listDraftTargets(storage).length : 0;
  return recordCount + useUnsentFileCount() + draftCount;
}

function SignOutDialog({ onCancel }: { onCancel(): void }) {
  const { t } = useTranslation();
  const trySave = useTrySave();
  const signOut = useAppStore('account', state => state.signOut);
  const unsyncedCount = useUnsyncedCount();
  const syncState = unsyncedCount > 0 ? 'unsynced' : 'synced';
  return (
    <ConfirmDialog
      isOpen
      isDestructive={unsyncedCount > 0}
      title={t(`settings.signOut.${syncState}.title`)}
      message={t(`settings.signOut.${syncState}.message`, {
        count: unsyncedCount,
      })}
      confirmLabel={t(`settings.signOut.${syncState}.confirm`)}
      onConfirm={() => trySave(signOut)}
      onCancel={onCancel}
    />
  );
}

/** Always asks first, because signing in again needs a connection. */
export function SignOutRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        title={t('settings.signOut.title')}
        subtitle={email}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SignOutDialog onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}
