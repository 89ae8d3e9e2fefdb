import { hemisphereSchema } from '@sumbi/models/geo';
import { LANGUAGES } from '@sumbi/models/language';
import { UNIT_SYSTEMS } from '@sumbi/models/units';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../../stores/settings-store';
import { LANGUAGE_NAMES } from '../../translation';
import {
  ListHeading,
  ListRow,
  ScrollScreen,
  useAppStore,
  useFormatter,
  useTrySave,
} from '../common';
import { WifiOnlyRow } from '../media';
import type { ScreenProps } from '../navigation';
import { PickerRow } from './PickerRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const trySave = useTrySave();
  const settings = useAppStore('settings', state => state);
  const account = useAppStore('account', state => state.account);
  const profile = useAppStore('records', state => state.profile);
  const saveSettings = (changes: Partial<Settings>) =>
    trySave(() => settings.updateSettings(changes));

  return (
    <ScrollScreen hasMargin={false}>
      <ListHeading title={t('settings.sections.general')} />
      <PickerRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGES}
        value={settings.language}
        getLabel={language => LANGUAGE_NAMES[language]}
        onChange={language => saveSettings({ language })}
      />
      <PickerRow
        icon="ruler"
        title={t('settings.units')}
        options={UNIT_SYSTEMS}
        value={settings.units}
        getLabel={units => t(`settings.unitSystems.${units}`)}
        onChange={units => saveSettings({ units })}
      />
      <PickerRow
        icon="earth"
        title={t('settings.homeHemisphere')}
        options={hemisphereSchema.options}
        value={settings.homeHemisphere}
        getLabel={hemisphere => t(`catalog.hemispheres.${hemisphere}`)}
        onChange={homeHemisphere => saveSettings({ homeHemisphere })}
      />
      <ListRow
        icon="information-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />

      {account && profile && (
        <>
          <ListHeading title={t('common.tabs.Logbook')} />
          <ListRow
            icon="counter"
            title={t('settings.priorDives.title')}
            value={formatNumber(profile.priorDiveCount)}
            onPress={() => navigation.navigate('PriorDives')}
          />
          <ListRow
            icon="swap-vertical"
            title={t('importExport.title')}
            onPress={() => navigation.navigate('ImportExport')}
          />

          <ListHeading title={t('settings.sections.account')} />
          <ListRow
            icon="account-outline"
            title={t('signIn.displayName.label')}
            value={profile.displayName ?? undefined}
            onPress={() => navigation.navigate('DisplayName')}
          />
          <ListRow
            icon="cloud-sync-outline"
            title={t('sync.title')}
            onPress={() => navigation.navigate('Sync')}
          />
          <WifiOnlyRow />
          <ListRow
            icon="account-cancel-outline"
            title={t('reviews.blocked.title')}
            onPress={() => navigation.navigate('BlockedAuthors')}
          />
          <SignOutRow email={account.email} />
          <ListRow
            icon="delete-outline"
            title={t('settings.deleteAccount.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      )}
    </ScrollScreen>
  );
}
