import { useTranslation } from 'react-i18next';
import type { SpotNaming } from '../../stores/import-store';
import { useFormatter } from '../common';

export function useSpotNaming(): SpotNaming {
  const { t } = useTranslation();
  const { language, formatCoordinates } = useFormatter();
  return {
    language,
    formatCoordinates,
    unknownSpotName: t('importExport.unknownSpot'),
  };
}
