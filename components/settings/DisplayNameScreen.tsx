import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../common';
import type { ScreenProps } from '../navigation';
import { DisplayNameForm } from '../sign-in';

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <DisplayNameForm
        submitLabel={t('common.save')}
        onSaved={() => navigation.goBack()}
      />
    </ScrollScreen>
  );
}
