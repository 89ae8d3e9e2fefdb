import { useNavigation } from '@react-navigation/native';
import { hemisphereSchema } from '@sumbi/models/geo';
import { LANGUAGES } from '@sumbi/models/language';
import { UNIT_SYSTEMS } from '@sumbi/models/units';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../translation';
import { ListRow, ScrollScreen, useAppStore } from '../common';
import { PickerRow } from './PickerRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useAppStore('settings', state => state);

  return (
    <ScrollScreen hasMargin={false}>
      <PickerRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGES}
        value={settings.language}
        getLabel={language => LANGUAGE_NAMES[language]}
        onChange={language => settings.updateSettings({ language })}
      />
      <PickerRow
        icon="ruler"
        title={t('settings.units')}
        options={UNIT_SYSTEMS}
        value={settings.units}
        getLabel={units => t(`settings.unitSystems.${units}`)}
        onChange={units => settings.updateSettings({ units })}
      />
      <PickerRow
        icon="earth"
        title={t('settings.homeHemisphere')}
        options={hemisphereSchema.options}
        value={settings.homeHemisphere}
        getLabel={hemisphere => t(`catalog.hemispheres.${hemisphere}`)}
        onChange={homeHemisphere => settings.updateSettings({ homeHemisphere })}
      />
      <ListRow
        icon="information-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ScrollScreen>
  );
}
