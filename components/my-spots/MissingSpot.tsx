import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollScreen } from '../common';

export function MissingSpot() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="map-marker-off-outline"
        title={t('mySpots.missing.title')}
        message={t('spotDetail.missing.message')}
      />
    </ScrollScreen>
  );
}
