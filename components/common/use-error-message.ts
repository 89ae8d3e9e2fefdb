import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../services/api-client';
import { useDeviceServices } from './app-context';

/** Returns a function that converts a caught error to a translated message, and reports it unless it is a failed request. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { reportError } = useDeviceServices();

  return useCallback(
    error => {
      if (!(error instanceof RequestError)) {
        reportError(error);
        return t('common.errors.unexpected');
      }
      if (error.code === 'networkError' || error.code === 'rateLimited') {
        return t(`common.errors.${error.code}`);
      }
      return t('common.errors.server');
    },
    [t, reportError],
  );
}
