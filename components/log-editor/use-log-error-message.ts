import { getInputRange } from '@sumbi/models/logbook';
import {
  DIVE_LOG_RANGES,
  MAX_GEAR_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type DiveLogNumberField,
} from '@sumbi/models/records';
import { useTranslation } from 'react-i18next';
import { useFieldErrorMessage, useFormatter } from '../common';
import type { FormField } from './use-field-refs';
import { useFieldUnit } from './use-field-unit';

const MAX_LENGTHS: Partial<Record<FormField, number>> = {
  buddy: MAX_NAME_LENGTH,
  suit: MAX_NAME_LENGTH,
  gear: MAX_GEAR_LENGTH,
  notes: MAX_NOTES_LENGTH,
};

function isNumberField(field: FormField): field is DiveLogNumberField {
  return field in DIVE_LOG_RANGES;
}

/** Returns a function that translates an error code of a log's field, with its limits in the user's units. */
export function useLogErrorMessage() {
  const { t } = useTranslation();
  const { units, formatNumber } = useFormatter();
  const getFieldUnit = useFieldUnit();
  const getFieldErrorMessage = useFieldErrorMessage();

  function formatRange(field: DiveLogNumberField): string {
    const { min, max } = getInputRange(field, units);
    return t('logEditor.errors.range', {
      min: formatNumber(min),
      max: formatNumber(max),
      unit: getFieldUnit(field),
    });
  }

  return function getLogErrorMessage(
    field: FormField,
    code: string | undefined,
  ): string | undefined {
    if (
      code === 'futureDate' ||
      code === 'exceedsMaxDepth' ||
      code === 'exceedsStartPressure'
    ) {
      return t(`logEditor.errors.${code}`);
    }
    if (
      field === 'durationMin' &&
      (code === 'invalid' || code === 'notANumber')
    ) {
      return t('logEditor.errors.wholeMinutes');
    }
    return getFieldErrorMessage(code, {
      maxLength: MAX_LENGTHS[field],
      range: isNumberField(field) ? formatRange(field) : undefined,
    });
  };
}
