import {
  DANGEROUS_WAVE_HEIGHT_M,
  DANGEROUS_WIND_SPEED_MS,
  SCORE_BAND_RANGES,
  SCORE_BANDS,
  type DetailedView,
} from '@sumbi/models/conditions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../../stylesheets/theme';
import {
  Sheet,
  Text,
  Touchable,
  useAppStore,
  useDeviceServices,
} from '../common';
import { getScoreColor } from './score-colors';
import { ScoreBreakdown } from './ScoreBreakdown';
import { SourceCredit } from './SourceCredit';
import { useConditionsText } from './use-conditions-text';

function BandLegend() {
  const { getStatusText } = useConditionsText();
  return (
    <View style={styles.legend}>
      {SCORE_BANDS.map(band => (
        <View
          key={band}
          accessible
          style={[styles.band, { backgroundColor: getScoreColor(band) }]}
        >
          <Text
            variant="caption"
            weight="bold"
            color="onPrimary"
            maxFontSizeMultiplier={1.3}
          >
            {getStatusText(band)}
          </Text>
          <Text variant="small" color="onPrimary">
            {`${SCORE_BAND_RANGES[band].min}–${SCORE_BAND_RANGES[band].max}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ExplanationSheetProps {
  view: DetailedView;
  isOpen: boolean;
  onClose(): void;
}

export function ExplanationSheet({
  view,
  isOpen,
  onClose,
}: ExplanationSheetProps) {
  const { t } = useTranslation();
  const { formatHeight, formatSpeed } = useConditionsText();
  const { openUrl } = useDeviceServices();
  const license = useAppStore('conditions', state => state.source?.license);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('conditions.explanation.title')}
      onClose={onClose}
    >
      <ScoreBreakdown view={view} />
      <BandLegend />
      <Text variant="label">
        {t('conditions.explanation.danger', {
          waves: formatHeight(DANGEROUS_WAVE_HEIGHT_M),
          wind: formatSpeed(DANGEROUS_WIND_SPEED_MS),
        })}
      </Text>
      <Text variant="label">{t('conditions.explanation.days')}</Text>
      <Text variant="label">{t('conditions.explanation.limits')}</Text>
      <SourceCredit />
      {license && (
        <Touchable
          role="link"
          onPress={() => openUrl(license.url)}
          style={styles.licenseLink}
        >
          <Text variant="small" color="accent">
            {t('conditions.explanation.license', {
              attribution: license.attribution,
              license: license.name,
            })}
          </Text>
        </Touchable>
      )}
      {view.tideStation && (
        <Text variant="small" color="secondaryText" selectable>
          {t('conditions.explanation.tides', {
            attribution: view.tideStation.attribution,
          })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row-reverse',
    overflow: 'hidden',
    borderRadius: RADII.medium,
  },
  band: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  licenseLink: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -4,
    justifyContent: 'center',
  },
});
