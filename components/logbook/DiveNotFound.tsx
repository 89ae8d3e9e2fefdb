import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollScreen } from '../common';

export function DiveNotFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="book-remove-outline"
        title={t('logbook.notFound.title')}
        message={t('logbook.notFound.message')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}
