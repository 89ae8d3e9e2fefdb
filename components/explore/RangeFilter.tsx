import { Slider } from '@miblanchard/react-native-slider';
import {
  convertRangeToSlider,
  convertSliderToRange,
  getSliderScale,
  type RangeMeasure,
  type ValueRange,
} from '@sumbi/models/explore';
import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  RADII,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/theme';
import { Text, useFormatter } from '../common';
import { formatValueRange } from './filter-options';

const THUMB_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RangeFilterProps {
  measure: RangeMeasure;
  /** In metric units. The slider shows it in the user's. */
  range: ValueRange;
  onChange(range: ValueRange): void;
}

export function RangeFilter({ measure, range, onChange }: RangeFilterProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { units, getUnitSymbol } = formatter;
  const title = t(`explore.filters.${measure}`);
  const scale = getSliderScale(measure, units);
  const values = useMemo(
    () => convertRangeToSlider(measure, range, units),
    [measure, range, units],
  );

  function changeValues([min = scale.min, max = scale.max]: number[]) {
    if (min < max && !isEqual([min, max], values)) {
      onChange(convertSliderToRange(measure, [min, max], units));
    }
  }

  function renderThumb(thumbIndex: number) {
    const value = values[thumbIndex]!;
    const bound = thumbIndex === 0 ? 'min' : 'max';
    return (
      <View
        accessible
        // `role="slider"` does not make the thumb adjustable for VoiceOver.
        accessibilityRole="adjustable"
        aria-label={t(`explore.range.${bound}`, { title })}
        aria-valuetext={`${value} ${getUnitSymbol(measure)}`}
        accessibilityActions={THUMB_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const step = actionName === 'increment' ? scale.step : -scale.step;
          changeValues(values.with(thumbIndex, value + step));
        }}
        style={styles.thumb}
      />
    );
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        <Text color="accent" weight="medium">
          {formatValueRange(measure, range, formatter, t)}
        </Text>
      </View>
      <Slider
        value={values}
        minimumValue={scale.min}
        maximumValue={scale.max}
        step={scale.step}
        // A touch that starts on the track is usually meant to scroll the sheet.
        trackClickable={false}
        onValueChange={changeValues}
        renderThumbComponent={renderThumb}
        thumbTouchSize={styles.thumbTarget}
        containerStyle={styles.slider}
        minimumTrackStyle={styles.selectedTrack}
        maximumTrackStyle={styles.track}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  // The margin keeps the thumbs out of Android's back gesture area.
  slider: { height: TOUCH_TARGET_SIZE, marginHorizontal: 12 },
  track: { backgroundColor: colors.divider },
  selectedTrack: { backgroundColor: colors.accent },
  thumbTarget: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  thumb: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.accent,
    backgroundColor: colors.onPrimary,
    boxShadow: FLOATING_SHADOW,
  },
}));
