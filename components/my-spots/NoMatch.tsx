import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

export function NoMatch() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('mySpots.noMatch.title')}
      message={t('mySpots.noMatch.message')}
    />
  );
}
