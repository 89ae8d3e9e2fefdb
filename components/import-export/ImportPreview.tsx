import { FlashList } from '@shopify/flash-list';
import type { EntryError, ImportPlan, PlannedDive } from '@sumbi/models/import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Button, Notice, Screen, Text, useAppStore } from '../common';
import { EntryErrorRow, PlannedDiveRow } from './PreviewRows';
import { PREVIEW_TABS, PreviewTabs } from './PreviewTabs';
import { StepHeading } from './StepHeading';
import { useShowError } from './use-show-error';

function renderRow({ item }: { item: PlannedDive | EntryError }) {
  return 'log' in item ? (
    <PlannedDiveRow dive={item} />
  ) : (
    <EntryErrorRow error={item} />
  );
}

export function ImportPreview({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const savePlan = useAppStore('import', state => state.savePlan);
  const cancelImport = useAppStore('import', state => state.cancelImport);
  const [selectedTab, setSelectedTab] = useState(
    PREVIEW_TABS.find(tab => plan[tab].length > 0) ?? 'newDives',
  );
  const items = plan[selectedTab];
  const count = plan.newDives.length;

  const heading = (
    <View style={styles.heading}>
      <StepHeading
        title={t(`importExport.preview.${count > 0 ? 'title' : 'nothingNew'}`)}
      />
      <PreviewTabs
        plan={plan}
        selectedTab={selectedTab}
        onChange={setSelectedTab}
      />
      <Text variant="label" color="secondaryText">
        {t(
          `importExport.preview.${selectedTab}.${
            items.length > 0 ? 'hint' : 'empty'
          }`,
        )}
      </Text>
      {selectedTab === 'newDives' && plan.newSpots.length > 0 && (
        <Notice
          icon="map-marker-plus-outline"
          message={t('importExport.preview.newSpots', {
            count: plan.newSpots.length,
          })}
        />
      )}
    </View>
  );

  return (
    <Screen
      footer={
        count > 0 ? (
          <Button
            label={t('importExport.preview.save', { count })}
            onPress={() => savePlan(plan).catch(showError)}
          />
        ) : (
          <Button label={t('common.done')} onPress={cancelImport} />
        )
      }
    >
      <FlashList<PlannedDive | EntryError>
        data={items}
        renderItem={renderRow}
        ListHeaderComponent={heading}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { padding: PAGE_MARGIN, gap: 12 },
});
