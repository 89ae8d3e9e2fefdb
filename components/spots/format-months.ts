import { isWholeYear, listMonthRanges } from '@sumbi/models/explore';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../translation/formatter';

/** "Oct–Apr", "Mar–May · Nov" or "All year" */
export function formatMonths(
  months: readonly number[],
  { formatMonth }: Formatter,
  t: TFunction,
): string {
  if (isWholeYear(months)) {
    return t('explore.months.wholeYear');
  }
  return listMonthRanges(months)
    .map(({ firstMonth, lastMonth }) => {
      const first = formatMonth(firstMonth, 'month');
      const last = formatMonth(lastMonth, 'month');
      return first === last
        ? first
        : t('explore.months.range', { first, last });
    })
    .join(' · ');
}
