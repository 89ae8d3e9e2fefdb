import type { DetailedView } from '@sumbi/models/conditions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Notice, Section, Skeleton, Text } from '../common';
import { ConditionsPanel, type PanelSpot } from './ConditionsPanel';
import { ConditionsSkeleton } from './ConditionsSkeleton';
import { DayDetail } from './DayDetail';
import { ForecastStrip } from './ForecastStrip';
import { HazardLine } from './HazardLine';
import type { SpotConditions } from './use-spot-conditions';

const FAILURE_ICONS = {
  offline: 'wifi-off',
  unavailable: 'cloud-off-outline',
} as const;

/** About the height of `DayDetail`, which limits the layout shift when it loads. */
const DAY_SKELETON_HEIGHT = 460;

interface WeekForecastProps {
  view: DetailedView;
  spot: PanelSpot;
  initialDate: string | undefined;
  isLoading: boolean;
}

function WeekForecast({
  view,
  spot,
  initialDate,
  isLoading,
}: WeekForecastProps) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const day =
    view.forecast.find(({ date }) => date === selectedDate) ?? view.forecast[0];
  if (!day) {
    return null;
  }
  return (
    <Section title={t('conditions.forecast.title')}>
      <ForecastStrip
        days={view.forecast}
        localDate={view.localDate}
        selectedDate={day.date}
        onSelect={setSelectedDate}
      />
      {isLoading && day.hours.length === 0 ? (
        <Skeleton height={DAY_SKELETON_HEIGHT} />
      ) : (
        <DayDetail
          view={view}
          day={day}
          isSnorkelSpot={spot.activities.includes('snorkel')}
        />
      )}
    </Section>
  );
}

interface ConditionsSectionProps {
  /** The result of `useSpotConditions`, which the screen also uses for pull to refresh. */
  conditions: SpotConditions;
  spot: PanelSpot;
  /** The forecast day that is selected first, by default today. */
  initialDate?: string;
}

/** The current conditions and the forecast of one spot, for a page with the standard margin. */
export function ConditionsSection({
  conditions,
  spot,
  initialDate,
}: ConditionsSectionProps) {
  const { t } = useTranslation();
  const { view, status, refreshConditions } = conditions;
  const [isRetrying, setIsRetrying] = useState(false);
  const hasFailed = status === 'offline' || status === 'unavailable';

  async function retryRequest() {
    setIsRetrying(true);
    await refreshConditions();
    setIsRetrying(false);
  }

  if (view) {
    return (
      <View style={styles.section}>
        {hasFailed && (
          <Notice
            icon={FAILURE_ICONS[status]}
            message={t(`conditions.savedMessages.${status}`)}
            action={{ label: t('common.retry'), onPress: refreshConditions }}
          />
        )}
        <ConditionsPanel view={view} spot={spot} />
        <WeekForecast
          initialDate={initialDate}
          view={view}
          spot={spot}
          isLoading={status === 'loading'}
        />
      </View>
    );
  }
  if (!hasFailed) {
    return (
      <View style={styles.section}>
        <ConditionsSkeleton />
        <HazardLine hazards={spot.hazards} />
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <Card style={styles.unavailable}>
        <Icon name={FAILURE_ICONS[status]} size={32} />
        <Text variant="figure" align="center" role="heading">
          {t('conditions.unavailable')}
        </Text>
        <Text variant="label" color="secondaryText" align="center">
          {t(`conditions.emptyMessages.${status}`)}
        </Text>
        <Button
          variant="text"
          label={t('common.retry')}
          isBusy={isRetrying}
          onPress={retryRequest}
        />
      </Card>
      <HazardLine hazards={spot.hazards} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 16 },
  unavailable: {
    alignItems: 'center',
    gap: 4,
    paddingTop: 20,
    paddingBottom: 4,
  },
});
