import { parseCoordinates } from '@sumbi/models/coordinates';
import { useTranslation } from 'react-i18next';
import { useFieldErrorMessage, useFormatter } from '../common';

/** Returns the note under the coordinates field. It is an error only if `errorCode` is set. */
export function useCoordinatesFeedback(
  text: string,
  errorCode: string | undefined,
): { hint?: string; error?: string } {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const getErrorMessage = useFieldErrorMessage();
  const result = parseCoordinates(text);

  if (result.status === 'parsed') {
    const coordinates = formatCoordinates(result.position);
    return {
      hint:
        coordinates === text
          ? undefined
          : t('mySpots.position.readAs', { coordinates }),
      error: getErrorMessage(errorCode),
    };
  }
  if (errorCode === undefined) {
    return { hint: t('mySpots.position.hint') };
  }
  if (result.status === 'ambiguous') {
    const [first, second] = result.candidates.map(formatCoordinates);
    return { error: t('mySpots.position.errors.ambiguous', { first, second }) };
  }
  return { error: t(`mySpots.position.errors.${result.error}`) };
}
