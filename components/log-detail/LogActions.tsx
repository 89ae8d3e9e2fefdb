import { useNavigation } from '@react-navigation/native';
import type { NumberedDive } from '@sumbi/models/logbook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton } from '../common';

interface LogActionsProps {
  dive: NumberedDive;
  onDelete(): void;
}

/** The header's edit and delete buttons. */
export function LogActions({ dive, onDelete }: LogActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { log, diveNumber } = dive;

  return (
    <>
      <IconButton
        icon="pencil-outline"
        color="onPrimary"
        label={t('common.edit')}
        onPress={() => navigation.navigate('LogEditor', { logId: log.id })}
      />
      <IconButton
        icon="trash-can-outline"
        color="onPrimary"
        label={t('logbook.deletion.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('logbook.deletion.title', { diveNumber })}
        message={t('logbook.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
