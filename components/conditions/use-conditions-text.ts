import {
  getCompassPoint,
  type ScoreReason,
  type ScoreStatus,
  type TimeWindow,
  type Warning,
} from '@sumbi/models/conditions';
import { MINUTE_MS } from '@sumbi/models/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useFormatter } from '../common';

export const MISSING_VALUE = '–';

function getDeviceDate(instant: string | number): string {
  return new Date(instant).toDateString();
}

/** The words and numbers of conditions, in the user's language and units. */
export function useConditionsText() {
  const { t } = useTranslation();
  const { formatInstant, formatMeasure } = useFormatter();
  const today = useAppStore('device', state => getDeviceDate(state.nowMs));

  return useMemo(() => {
    const formatMinuteOfDay = (minuteOfDay: number) =>
      formatInstant(minuteOfDay * MINUTE_MS, 'time', 'UTC');
    const getStatusText = (status: ScoreStatus) =>
      t(`conditions.statuses.${status}`);

    return {
      formatMinuteOfDay,
      getStatusText,
      getReasonText: (reason: ScoreReason) => t(`conditions.reasons.${reason}`),
      getWarningText: (warning: Warning) => t(`conditions.warnings.${warning}`),
      getDirectionText: (directionDeg: number) =>
        t(`conditions.directions.${getCompassPoint(directionDeg)}`),

      /** "Score 86, Excellent", for an accessibility label. */
      describeScore: (score: number | null, status: ScoreStatus) =>
        score === null
          ? getStatusText(status)
          : t('conditions.scoreDescription', {
              score,
              status: getStatusText(status),
            }),

      /** "as of 9:30" on the device's clock, with the date if that is not today. */
      formatAsOf: (fetchedAt: string) =>
        t('conditions.asOf', {
          time: formatInstant(
            fetchedAt,
            getDeviceDate(fetchedAt) === today ? 'time' : 'monthDayTime',
          ),
        }),

      formatBestWindow: ({ startMinute, endMinute }: TimeWindow) =>
        t('conditions.forecast.bestWindow', {
          start: formatMinuteOfDay(startMinute),
          end: formatMinuteOfDay(endMinute),
        }),

      formatTemperature: (tempC: number | null) =>
        tempC === null ? MISSING_VALUE : formatMeasure('temperature', tempC, 0),
      formatHeight: (heightM: number | null) =>
        heightM === null ? MISSING_VALUE : formatMeasure('height', heightM),
      formatSpeed: (speedMs: number | null) =>
        speedMs === null ? MISSING_VALUE : formatMeasure('windSpeed', speedMs),
    };
  }, [t, formatInstant, formatMeasure, today]);
}
