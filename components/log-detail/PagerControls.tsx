import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { IconButton, Text } from '../common';

interface PagerControlsProps {
  diveNumber: number;
  lastDiveNumber: number;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

/** The accessible alternative to swiping. */
export function PagerControls({
  diveNumber,
  lastDiveNumber,
  onPrevious,
  onNext,
}: PagerControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-left"
        label={t('logbook.detail.previousDive')}
        color={onPrevious ? 'accent' : 'secondaryText'}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Text variant="caption" color="secondaryText" aria-live="polite">
        {t('logbook.detail.position', { diveNumber, lastDiveNumber })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('logbook.detail.nextDive')}
        color={onNext ? 'accent' : 'secondaryText'}
        disabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
