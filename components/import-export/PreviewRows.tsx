import type { EntryError, PlannedDive } from '@sumbi/models/import';
import type { DiveLog } from '@sumbi/models/records';
import { compact } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  PAGE_MARGIN,
  RADII,
} from '../../stylesheets/theme';
import { Text, useAppStore, useFormatter } from '../common';

/** The error codes that have a message of their own. */
const REASON_CODES = [
  'required',
  'tooSmall',
  'tooLarge',
  'tooLong',
  'futureDate',
  'exceedsMaxDepth',
  'exceedsStartPressure',
  'plannedDive',
  'extraCells',
  'missingCells',
] as const;

function getReasonCode({ code, field }: EntryError) {
  const fallbackCode = field === 'tankL' ? 'invalidTank' : 'invalid';
  return REASON_CODES.find(knownCode => knownCode === code) ?? fallbackCode;
}

function PreviewRow({ row, children }: PropsWithChildren<{ row: number }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.rowNumber}>
        <Text variant="small" color="secondaryText">
          {t('importExport.preview.row')}
        </Text>
        <Text variant="label" color="accent" weight="bold">
          {row}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function PlannedDiveRow({ dive: { row, log } }: { dive: PlannedDive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const spot = useAppStore('catalog', state => state.spotsById.get(log.spotId));

  function describeMySpot({ countryCode }: DiveLog): string {
    return compact([
      t('importExport.preview.mySpot'),
      countryCode && formatter.getCountryName(countryCode),
    ]).join(' · ');
  }

  return (
    <PreviewRow row={row}>
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {log.spotName}
        </Text>
        <Text variant="caption" color="secondaryText">
          {spot ? formatter.formatRegion(spot) : describeMySpot(log)}
        </Text>
        <Text variant="caption">
          {formatter.formatWallClock(log.dateTime, 'dateTime')}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text variant="rowTitle" weight="bold">
          {formatter.formatMeasure('depth', log.maxDepthM)}
        </Text>
        <Text variant="label">
          {t('common.minutes', { minutes: log.durationMin })}
        </Text>
      </View>
    </PreviewRow>
  );
}

export function EntryErrorRow({ error }: { error: EntryError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { row, field, value, isDiveSkipped } = error;
  const code = getReasonCode(error);
  const valueOutcome = code === 'tooLong' ? 'shortened' : 'omitted';

  return (
    <PreviewRow row={row}>
      <View style={styles.text}>
        <Text weight="medium">
          {t(`importExport.reasons.${code}`, {
            field: field && t(`importExport.fields.${field}`),
          })}
        </Text>
        {value ? (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            “{value}”
          </Text>
        ) : null}
        <Text variant="caption" color={isDiveSkipped ? 'error' : 'caution'}>
          {t(
            `importExport.outcomes.${isDiveSkipped ? 'skipped' : valueOutcome}`,
          )}
        </Text>
      </View>
    </PreviewRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  rowNumber: {
    minWidth: 52,
    alignItems: 'center',
    padding: 6,
    borderRadius: RADII.small,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  figures: { alignItems: 'flex-end' },
}));
