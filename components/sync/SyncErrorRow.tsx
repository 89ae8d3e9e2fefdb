import { useNavigation } from '@react-navigation/native';
import { MAX_LOG_MEDIA_COUNT, MAX_RECORD_COUNT } from '@sumbi/models/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getSyncErrorResolution,
  RecordError,
  type SyncError,
} from '../../services/sync';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';
import {
  Button,
  ConfirmDialog,
  Icon,
  Text,
  useAppStore,
  useErrorMessage,
  useStores,
  useTrySave,
} from '../common';
import { RECORD_ICONS, useRecordName } from './record-labels';

function DiscardButton({ syncError }: { syncError: SyncError }) {
  const { t } = useTranslation();
  const stores = useStores();
  const trySave = useTrySave();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasSavedVersion = useAppStore('records', state =>
    state.records[syncError.type].has(syncError.recordId),
  );

  function discardChange() {
    setIsDialogOpen(false);
    trySave(() => stores.records.getState().discardSyncError(syncError));
  }

  return (
    <>
      <Button
        variant="tonal"
        label={t('sync.discard.open')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={t('sync.discard.title')}
        message={t(
          hasSavedVersion ? 'sync.discard.edit' : 'sync.discard.onlyCopy',
        )}
        confirmLabel={t('sync.discard.confirm')}
        onConfirm={discardChange}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}

/** A change that the server rejected, with the cause and the ways to resolve it. */
export function SyncErrorRow({ syncError }: { syncError: SyncError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const stores = useStores();
  const getErrorMessage = useErrorMessage();
  const getRecordName = useRecordName();
  const showToast = useAppStore('toast', state => state.showToast);

  const { type, recordId, record } = syncError;
  const { cause, action } = getSyncErrorResolution(syncError);
  const name = getRecordName(type, recordId, record);
  const describeCause = (key: typeof cause) =>
    t(`sync.causes.${key}`, {
      maxRecordCount: MAX_RECORD_COUNT,
      maxMediaCount: MAX_LOG_MEDIA_COUNT,
    });

  function openEditor() {
    if (type === 'diveLog') {
      navigation.navigate('LogEditor', { logId: recordId, isSyncError: true });
    } else {
      navigation.navigate('MySpotEditor', {
        spotId: recordId,
        isSyncError: true,
      });
    }
  }

  function resubmitChange() {
    try {
      stores.records.getState().resubmitSyncError(syncError);
      showToast({ message: t('sync.resubmitted') });
    } catch (error) {
      // The phone applies the server's rules, so it can reject the change without a request.
      const message =
        error instanceof RecordError
          ? describeCause(
              getSyncErrorResolution({ ...syncError, code: error.code }).cause,
            )
          : getErrorMessage(error);
      showToast({ message });
    }
  }

  return (
    <View style={styles.row}>
      <Icon name={RECORD_ICONS[type]} color="error" />
      <View style={styles.body}>
        <View>
          <Text variant="rowTitle">
            {t(`sync.recordTypes.${type}`, { count: 1 })}
          </Text>
          {name !== undefined && (
            <Text variant="label" color="secondaryText">
              {name}
            </Text>
          )}
        </View>
        <Text>{describeCause(cause)}</Text>
        {type === 'review' && record.text !== '' && (
          <Text color="secondaryText" selectable>
            {record.text}
          </Text>
        )}
        <View style={styles.actions}>
          {action && (
            <Button
              label={t(`sync.actions.${action}`)}
              onPress={action === 'correct' ? openEditor : resubmitChange}
            />
          )}
          <DiscardButton syncError={syncError} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    padding: PAGE_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  body: { flex: 1, gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
