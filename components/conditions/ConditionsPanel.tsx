import type { Spot } from '@sumbi/models/catalog';
import { hasSnorkelCaution, type DetailedView } from '@sumbi/models/conditions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, Text } from '../common';
import { CurrentMeasurements } from './CurrentMeasurements';
import { ExplanationSheet } from './ExplanationSheet';
import { HazardLine } from './HazardLine';
import { ScoreSummary } from './ScoreSummary';
import { SourceCredit } from './SourceCredit';
import { WarningList } from './WarningList';

export type PanelSpot = Pick<Spot, 'waterType' | 'activities' | 'hazards'>;

export function ConditionsPanel({
  view,
  spot,
}: {
  view: DetailedView;
  spot: PanelSpot;
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDangerous = view.status === 'danger';

  return (
    <Card>
      <ScoreSummary
        view={view}
        waterType={spot.waterType}
        onPress={() => setIsSheetOpen(true)}
      />
      <Divider />
      <CurrentMeasurements view={view} />
      <WarningList
        // The first danger is the headline.
        warnings={isDangerous ? view.warnings.slice(1) : view.warnings}
        hasSnorkelCaution={
          spot.activities.includes('snorkel') && hasSnorkelCaution(view)
        }
      />
      <View style={styles.notes}>
        <HazardLine hazards={spot.hazards} />
        {view.score !== null && (
          <Text variant="small" color="secondaryText">
            {t('conditions.scope')}
          </Text>
        )}
        <SourceCredit />
      </View>
      <ExplanationSheet
        view={view}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ notes: { gap: 2 } });
