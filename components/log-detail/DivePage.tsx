import { useNavigation } from '@react-navigation/native';
import type { NumberedDive } from '@sumbi/models/logbook';
import type { DiveLog } from '@sumbi/models/records';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Notice, Section, Text } from '../common';
import { useLogSyncState } from '../logbook';
import { MediaGallery } from '../media';
import { SpeciesStrip, useCollection } from '../species';
import { useSyncSummary } from '../sync';
import { DiveDiagram } from './DiveDiagram';
import { DiveFacts } from './DiveFacts';
import { DiveFigures } from './DiveFigures';
import { DiveHeading } from './DiveHeading';

function SpeciesSection({ log }: { log: DiveLog }) {
  const { t } = useTranslation();
  const collection = useCollection();

  function getSightingCaption(speciesId: string): string {
    const sightingIndex = collection.get(speciesId)?.logs.indexOf(log) ?? 0;
    return sightingIndex > 0
      ? t('logbook.detail.sighting', { sightingNumber: sightingIndex + 1 })
      : t('logbook.detail.firstSighting');
  }

  return (
    <Section
      title={t('logbook.fields.speciesIds')}
      count={log.speciesIds.length}
    >
      <SpeciesStrip
        speciesIds={log.speciesIds}
        getCaption={getSightingCaption}
      />
    </Section>
  );
}

function LogSyncNotice({ logId }: { logId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBlocked } = useSyncSummary();
  const syncState = useLogSyncState(logId);

  if (syncState === 'rejected') {
    return (
      <Notice
        icon="cloud-alert"
        iconColor="error"
        message={t('logbook.syncStates.rejected')}
        action={{
          label: t('logbook.detail.review'),
          onPress: () => navigation.navigate('Sync'),
        }}
      />
    );
  }
  // While the server is reachable the log syncs at once, and a notice would only flash.
  return syncState === 'pending' && isBlocked ? (
    <Notice
      icon="cloud-upload-outline"
      message={t('logbook.detail.savedOffline')}
    />
  ) : null;
}

export function DivePage({ dive }: { dive: NumberedDive }) {
  const { t } = useTranslation();
  const { log } = dive;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <DiveHeading dive={dive} />
      <LogSyncNotice logId={log.id} />
      <DiveDiagram log={log} />
      <DiveFigures dive={dive} />
      <DiveFacts log={log} />
      {log.notes !== null && (
        <Section title={t('logbook.fields.notes')}>
          <Text selectable>{log.notes}</Text>
        </Section>
      )}
      {log.speciesIds.length > 0 && <SpeciesSection log={log} />}
      <MediaGallery logId={log.id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { gap: 16, padding: PAGE_MARGIN } });
