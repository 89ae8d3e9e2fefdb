import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '../common';

export function RestoredDraftNotice({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon="history"
        message={t('logEditor.draftRestored')}
        action={{
          label: t('logEditor.startOver'),
          onPress: () => setIsConfirming(true),
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('logEditor.discardDraft')}
        message={t('common.discardChanges.message')}
        confirmLabel={t('common.discardChanges.confirm')}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
