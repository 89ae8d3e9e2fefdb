import type { LogDraft } from '@sumbi/models/logbook';
import { MAX_RECORD_COUNT, type DiveLog } from '@sumbi/models/records';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getDraftKey,
  removeLogDraft,
  writeLogDraft,
} from '../../services/log-drafts';
import {
  Button,
  DiscardChangesGuard,
  Notice,
  ScrollScreen,
  useAppStore,
  useStores,
  useTrySave,
} from '../common';
import { MediaField, useMediaDraft } from '../media';
import type { ScreenProps } from '../navigation';
import { DetailFields } from './DetailFields';
import { findSyncError } from './editor-sources';
import { EquipmentFields } from './EquipmentFields';
import { EssentialFields } from './EssentialFields';
import { useReceiveSelection } from './picker-selection';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { saveLog } from './save-log';
import { SpeciesField } from './SpeciesField';
import { useLogForm } from './use-log-form';

interface LogFormProps extends ScreenProps<'LogEditor'> {
  initialDraft: LogDraft;
  isRestored: boolean;
  /** Reloads the form after its draft is removed. */
  onRestart(): void;
}

export function LogForm({
  navigation,
  route,
  initialDraft,
  isRestored,
  onRestart,
}: LogFormProps) {
  const { t } = useTranslation();
  const stores = useStores();
  const trySave = useTrySave();
  const storage = useAppStore('account', state => state.ownerStorage);
  const { logId, isSyncError } = route.params;
  const target = useMemo(() => ({ logId, isSyncError }), [logId, isSyncError]);
  const serverErrors = useAppStore(
    'records',
    state => findSyncError(state, target)?.fields,
  );
  const isLogbookFull = useAppStore(
    'records',
    ({ records: { diveLog } }) =>
      diveLog.size >= MAX_RECORD_COUNT && !diveLog.has(initialDraft.source.id),
  );
  const [savedLogId, setSavedLogId] = useState<string>();

  const form = useLogForm({ initialDraft, serverErrors, onSubmit: submitLog });
  useReceiveSelection({ navigation, route }, form);
  const { draft } = form;
  const mediaDraft = useMediaDraft(getDraftKey(target));
  const hasChanges =
    (form.hasChanges || mediaDraft.hasChanges) && savedLogId === undefined;

  function removeDraft(): void {
    mediaDraft.discardChanges();
    if (storage) {
      removeLogDraft(storage, target);
    }
  }

  function submitLog(log: DiveLog): void {
    trySave(() => {
      const id = saveLog(stores.records.getState(), target, draft.source, log);
      mediaDraft.saveChanges(id);
      removeDraft();
      setSavedLogId(id);
    });
  }

  useEffect(() => {
    if (storage) {
      trySave(() =>
        hasChanges
          ? writeLogDraft(storage, target, draft)
          : removeLogDraft(storage, target),
      );
    }
  }, [storage, target, draft, hasChanges, trySave]);

  // An effect, because the guard must first render without changes.
  useEffect(() => {
    if (savedLogId === undefined) {
      return;
    }
    if (navigation.getState().routes.at(-2)?.name === 'LogDetail') {
      navigation.popTo('LogDetail', { logId: savedLogId });
    } else {
      navigation.replace('LogDetail', { logId: savedLogId });
    }
  }, [navigation, savedLogId]);

  return (
    <ScrollScreen
      ref={form.scrollViewRef}
      footer={
        <Button
          label={t('logEditor.save')}
          isBusy={mediaDraft.isPicking}
          disabled={isLogbookFull || savedLogId !== undefined}
          onPress={form.submitForm}
        />
      }
    >
      <View ref={form.contentRef} collapsable={false} style={styles.content}>
        {isLogbookFull && (
          <Notice
            icon="alert-circle-outline"
            iconColor="error"
            message={t('logEditor.errors.logbookFull', {
              maxCount: MAX_RECORD_COUNT,
            })}
          />
        )}
        {isRestored && (
          <RestoredDraftNotice
            onDiscard={() => {
              removeDraft();
              onRestart();
            }}
          />
        )}
        <EssentialFields form={form} editorKey={route.key} />
        <DetailFields form={form} />
        <SpeciesField form={form} editorKey={route.key} />
        <MediaField target={target} />
        {/* The key reloads the uncontrolled inputs, whose values can follow the activity. */}
        <EquipmentFields key={draft.values.activity} form={form} />
      </View>
      <DiscardChangesGuard hasChanges={hasChanges} onDiscard={removeDraft} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 24 } });
