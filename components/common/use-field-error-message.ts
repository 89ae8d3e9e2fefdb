import { useTranslation } from 'react-i18next';

interface FieldLimits {
  maxLength?: number;
  /** Formatted in the user's units, such as "0–330 m". */
  range?: string;
}

/** Returns a function that translates a code of `getFieldErrors`. No code gives no message. */
export function useFieldErrorMessage() {
  const { t } = useTranslation();

  return function getFieldErrorMessage(
    code: string | undefined,
    { maxLength, range }: FieldLimits = {},
  ): string | undefined {
    switch (code) {
      case undefined:
        return undefined;
      case 'required':
      case 'invalidCharacter':
      case 'notANumber':
        return t(`common.fieldErrors.${code}`);
      case 'tooLong':
        return t('common.fieldErrors.tooLong', { maxLength });
      case 'tooSmall':
      case 'tooLarge':
        return t('common.fieldErrors.outOfRange', { range });
      default:
        return t('common.fieldErrors.invalid');
    }
  };
}
