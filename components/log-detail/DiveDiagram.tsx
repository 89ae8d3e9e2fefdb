import { getEndDateTime } from '@sumbi/models/logbook';
import type { DiveLog } from '@sumbi/models/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { Text, useFormatter } from '../common';
import { DiveOutline } from '../logbook';

const CHART_HEIGHT = 150;
const STROKE_WIDTH = 2;

function DepthLabel({ label, depthM }: { label: string; depthM: number }) {
  const { formatMeasure } = useFormatter();
  return (
    <View accessible>
      <Text variant="small" color="accent">
        {label}
      </Text>
      <Text variant="rowTitle" weight="bold">
        {formatMeasure('depth', depthM)}
      </Text>
    </View>
  );
}

/** The dive's outline, labelled with its times and depths. */
export function DiveDiagram({ log }: { log: DiveLog }) {
  const { t } = useTranslation();
  const { formatWallClock } = useFormatter();
  const styles = useStyles();
  const [chartWidth, setChartWidth] = useState(0);
  const { avgDepthM, maxDepthM } = log;
  const averageFraction = avgDepthM ? avgDepthM / maxDepthM : 0;
  const startTime = formatWallClock(log.dateTime, 'time');
  const endTime = formatWallClock(getEndDateTime(log), 'time');

  return (
    <View style={styles.diagram}>
      <View
        accessible
        aria-label={t('logbook.detail.timeRange', { startTime, endTime })}
        style={styles.times}
      >
        <Text variant="label">{startTime}</Text>
        <Text variant="label">{endTime}</Text>
      </View>
      <View style={styles.body}>
        <View style={styles.depths}>
          {/* It aligns the average with its line, and shrinks if the labels would overlap. */}
          <View
            style={[styles.spacer, { height: averageFraction * CHART_HEIGHT }]}
          />
          {avgDepthM !== null && (
            <DepthLabel
              label={t('logbook.detail.average')}
              depthM={avgDepthM}
            />
          )}
          <View style={styles.maxDepth}>
            <DepthLabel label={t('logbook.detail.max')} depthM={maxDepthM} />
          </View>
        </View>
        <View
          onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          <DiveOutline
            log={log}
            width={chartWidth}
            height={CHART_HEIGHT}
            surfaceWidth={10}
            strokeWidth={STROKE_WIDTH}
            guideFractions={avgDepthM === null ? [1] : [averageFraction, 1]}
          />
          <Text variant="rowTitle" weight="bold" align="center">
            {t('common.minutes', { minutes: log.durationMin })}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  diagram: { gap: 2 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  body: { flexDirection: 'row' },
  depths: {
    height: CHART_HEIGHT + 26,
    paddingRight: 6,
    borderTopWidth: STROKE_WIDTH,
    borderTopColor: colors.accent,
  },
  spacer: { flexShrink: 1, minHeight: 26, marginTop: -22 },
  maxDepth: { marginTop: 'auto' },
  chart: { flex: 1, gap: 4, overflow: 'hidden' },
}));
