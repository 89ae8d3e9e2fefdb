import { useNavigation } from '@react-navigation/native';
import { ACTIVITIES } from '@sumbi/models/catalog';
import { getActivityChanges } from '@sumbi/models/logbook';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, Field, SelectField } from '../common';
import { useDescribeSpot, useNumberedDives } from '../logbook';
import { DateTimeFields } from './DateTimeFields';
import { FieldRow } from './FieldRow';
import { NumberInput } from './NumberInput';
import type { LogFormController } from './use-log-form';

interface EssentialFieldsProps {
  form: LogFormController;
  editorKey: string;
}

/** The fields that every log needs. */
export function EssentialFields({ form, editorKey }: EssentialFieldsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeSpot = useDescribeSpot();
  const dives = useNumberedDives();
  const { draft, values } = form;
  const { spotId } = values;

  return (
    <View style={styles.fields}>
      <View ref={form.createViewRef('spotId')} collapsable={false}>
        <SelectField
          label={t('logbook.fields.spotId')}
          value={spotId === '' ? undefined : describeSpot(values).name}
          placeholder={t('logEditor.spotPicker.title')}
          error={form.getError('spotId')}
          onPress={() =>
            navigation.navigate('SpotPicker', { editorKey, spotId })
          }
        />
      </View>
      <DateTimeFields form={form} />
      <FieldRow>
        <NumberInput form={form} field="maxDepthM" nextField="durationMin" />
        <NumberInput form={form} field="durationMin" nextField="avgDepthM" />
      </FieldRow>
      <Field label={t('logbook.fields.activity')}>
        <ChipGroup>
          {ACTIVITIES.map(activity => (
            <Chip
              key={activity}
              role="radio"
              label={t(`catalog.activities.${activity}`)}
              isSelected={activity === values.activity}
              onPress={() =>
                form.changeValues(getActivityChanges(draft, activity, dives))
              }
            />
          ))}
        </ChipGroup>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 10 } });
