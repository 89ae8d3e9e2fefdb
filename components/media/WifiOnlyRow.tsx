import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { ListRow, useAppStore, useTrySave } from '../common';

export function WifiOnlyRow() {
  const { t } = useTranslation();
  const trySave = useTrySave();
  const isWifiOnly = useAppStore('uploads', state => state.isWifiOnly);
  const setWifiOnly = useAppStore('uploads', state => state.setWifiOnly);
  return (
    <ListRow
      icon="wifi"
      title={t('media.wifiOnly.title')}
      subtitle={t('media.wifiOnly.subtitle')}
      right={
        <Switch
          aria-label={t('media.wifiOnly.title')}
          value={isWifiOnly}
          onValueChange={value => {
            trySave(() => setWifiOnly(value));
          }}
        />
      }
    />
  );
}
