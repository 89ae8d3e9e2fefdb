import { FIELD_MEASURES } from '@sumbi/models/logbook';
import type { DiveLogNumberField } from '@sumbi/models/records';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../common';

export function useFieldUnit() {
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormatter();

  return function getFieldUnit(field: DiveLogNumberField): string {
    const measure = FIELD_MEASURES[field];
    if (measure) {
      return getUnitSymbol(measure);
    }
    return field === 'durationMin' ? t('logEditor.minuteUnit') : '%';
  };
}
