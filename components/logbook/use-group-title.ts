import type { DiveGroup, DiveGrouping } from '@sumbi/models/logbook';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../common';
import { useDescribeSpot } from './use-describe-spot';

export function useGroupTitle(
  grouping: DiveGrouping,
  { value, dives }: DiveGroup,
): string {
  const { t } = useTranslation();
  const { getCountryName } = useFormatter();
  const describeSpot = useDescribeSpot();

  switch (grouping) {
    case 'year':
      return t('logbook.year', { year: value });
    case 'country':
      return value === null ? t('logbook.noCountry') : getCountryName(value);
    case 'spot':
      return describeSpot(dives.at(-1)!.log).name;
    case 'buddy':
      return value ?? t('logbook.noBuddy');
  }
}
