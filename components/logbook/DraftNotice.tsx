import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listDraftTargets, type DraftTarget } from '../../services/log-drafts';
import { Notice, useAppStore } from '../common';

/** Offers the draft of an editor that was open when the app was terminated. */
export function DraftNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useAppStore('account', state => state.ownerStorage);
  const [target, setTarget] = useState<DraftTarget>();

  useFocusEffect(
    useCallback(
      () => setTarget(storage ? listDraftTargets(storage)[0] : undefined),
      [storage],
    ),
  );

  if (!target) {
    return null;
  }
  return (
    <Notice
      icon="pencil-outline"
      message={t('logbook.draft.message')}
      action={{
        label: t('logbook.draft.continue'),
        onPress: () => navigation.navigate('LogEditor', target),
      }}
    />
  );
}
