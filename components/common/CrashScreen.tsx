import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { HeaderBar } from './HeaderBar';
import { Screen } from './Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <>
      <HeaderBar />
      <Screen>
        <EmptyState
          icon="lifebuoy"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{
            label: t('common.crash.restart'),
            onPress: resetErrorBoundary,
          }}
        />
      </Screen>
    </>
  );
}
