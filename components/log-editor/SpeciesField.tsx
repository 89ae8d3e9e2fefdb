import { useNavigation } from '@react-navigation/native';
import { compact, without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipGroup,
  Section,
  useAppStore,
  useFormatter,
} from '../common';
import type { LogFormController } from './use-log-form';

interface SpeciesFieldProps {
  form: LogFormController;
  editorKey: string;
}

export function SpeciesField({ form, editorKey }: SpeciesFieldProps) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const navigation = useNavigation();
  const speciesById = useAppStore('catalog', state => state.speciesById);
  const { spotId, speciesIds } = form.values;
  const species = compact(speciesIds.map(id => speciesById.get(id)));

  return (
    <Section title={t('logbook.fields.speciesIds')}>
      {species.length > 0 && (
        <ChipGroup>
          {species.map(({ id, names }) => (
            <Chip
              key={id}
              label={localizeText(names)}
              aria-label={t('logEditor.removeSpecies', {
                name: localizeText(names),
              })}
              trailingIcon="close"
              onPress={() =>
                form.changeValues({ speciesIds: without(speciesIds, id) })
              }
            />
          ))}
        </ChipGroup>
      )}
      <Button
        variant="tonal"
        icon="fish"
        label={t('logEditor.addSpecies')}
        onPress={() =>
          navigation.navigate('SpeciesPicker', {
            editorKey,
            spotId,
            speciesIds,
          })
        }
      />
    </Section>
  );
}
