import { useNavigation } from '@react-navigation/native';
import type { FieldErrors } from '@sumbi/models/api';
import { ACTIVITIES, DIFFICULTIES, MAX_DEPTH_M } from '@sumbi/models/catalog';
import type { Position } from '@sumbi/models/geo';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  mySpotSchema,
  type MySpot,
} from '@sumbi/models/records';
import { intersection, xor } from 'es-toolkit';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  DiscardChangesGuard,
  Field,
  Notice,
  ScrollScreen,
  SelectField,
  TextField,
  useFieldErrorMessage,
  useFormatter,
} from '../common';
import type { ScreenProps } from '../navigation';
import {
  applyFormValues,
  convertToFormErrors,
  createFormValues,
  getPosition,
  validateFormValues,
  type MySpotFormValues,
} from './form-values';
import { PositionControls } from './PositionControls';
import { useCoordinatesFeedback } from './use-coordinates-feedback';

/** In the order of the page. */
const TEXT_FIELDS = ['name', 'coordinates', 'maxDepth', 'notes'] as const;
type TextFieldName = (typeof TEXT_FIELDS)[number];

export type EditorParams = ScreenProps<'MySpotEditor'>['route']['params'];

interface MySpotFormProps {
  original: MySpot;
  /** Set if the server rejected `original`. */
  serverErrors: FieldErrors | undefined;
  selection: EditorParams['selection'];
  isSaved: boolean;
  onSave(spot: MySpot): void;
}

export function MySpotForm({
  original,
  serverErrors,
  selection,
  isSaved,
  onSave,
}: MySpotFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getErrorMessage = useFieldErrorMessage();
  const inputsRef = useRef<Partial<Record<TextFieldName, TextInput | null>>>(
    {},
  );
  const [coordinatesKey, setCoordinatesKey] = useState(0);

  const createSpot = (formValues: MySpotFormValues) =>
    applyFormValues(original, formValues, formatter);
  const form = useFormik<MySpotFormValues>({
    initialValues: createFormValues(original, formatter),
    initialErrors: convertToFormErrors(serverErrors ?? {}),
    validate: formValues =>
      validateFormValues(formValues, createSpot(formValues)),
    onSubmit: async formValues =>
      onSave(mySpotSchema.parse(createSpot(formValues))),
  });
  const { values, setFieldValue } = form;
  const spot = createSpot(values);
  const { countryCode } = spot;
  const position = getPosition(spot);
  const coordinatesFeedback = useCoordinatesFeedback(
    values.coordinates,
    getErrorCode('coordinates'),
  );

  function setPosition(newPosition: Position) {
    setFieldValue('coordinates', formatter.formatCoordinates(newPosition));
    setCoordinatesKey(key => key + 1);
  }

  const applySelection = useEffectEvent(() => {
    if (selection && 'position' in selection) {
      setPosition(selection.position);
    } else if (selection) {
      setFieldValue('country', { ...selection, position });
    }
  });
  useEffect(() => applySelection(), [selection]);

  function getErrorCode(field: TextFieldName) {
    return form.touched[field] || serverErrors ? form.errors[field] : undefined;
  }

  function getInputProps(field: TextFieldName) {
    return {
      ref(input: TextInput | null) {
        inputsRef.current[field] = input;
      },
      defaultValue: values[field],
      onChangeText: (text: string) => setFieldValue(field, text),
      onBlur: () => form.setFieldTouched(field),
    };
  }

  async function submitForm() {
    const errors = await form.validateForm();
    const invalidField = TEXT_FIELDS.find(field => errors[field]);
    if (invalidField) {
      // The focus scrolls the field and its error into view.
      inputsRef.current[invalidField]?.focus();
    }
    await form.submitForm();
  }

  return (
    <ScrollScreen
      contentContainerStyle={styles.fields}
      footer={
        <Button
          label={t('common.save')}
          disabled={isSaved}
          onPress={submitForm}
        />
      }
    >
      {serverErrors && (
        <Notice
          icon="cloud-alert-outline"
          iconColor="error"
          message={t('mySpots.editor.rejected')}
        />
      )}
      <TextField
        {...getInputProps('name')}
        label={t('mySpots.editor.name')}
        hint={t('mySpots.editor.nameHint')}
        error={getErrorMessage(getErrorCode('name'), {
          maxLength: MAX_NAME_LENGTH,
        })}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PositionControls
        name={values.name}
        position={position}
        onChange={setPosition}
      >
        <TextField
          key={coordinatesKey}
          {...getInputProps('coordinates')}
          {...coordinatesFeedback}
          label={t('mySpots.position.label')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
        />
      </PositionControls>
      <SelectField
        label={t('mySpots.country.label')}
        value={countryCode ? formatter.getCountryName(countryCode) : undefined}
        placeholder={t('mySpots.country.none')}
        onPress={() => {
          Keyboard.dismiss();
          navigation.navigate('CountryPicker', { countryCode });
        }}
      />
      <Field label={t('mySpots.editor.difficulty')}>
        <ChipGroup>
          {DIFFICULTIES.map(difficulty => (
            <Chip
              key={difficulty}
              role="radio"
              label={t(`catalog.difficulties.${difficulty}`)}
              isSelected={difficulty === values.difficulty}
              onPress={() =>
                setFieldValue(
                  'difficulty',
                  difficulty === values.difficulty ? null : difficulty,
                )
              }
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('mySpots.editor.activities')}>
        <ChipGroup>
          {ACTIVITIES.map(activity => (
            <Chip
              key={activity}
              label={t(`catalog.activities.${activity}`)}
              isSelected={values.activities.includes(activity)}
              onPress={() =>
                setFieldValue(
                  'activities',
                  intersection(ACTIVITIES, xor(values.activities, [activity])),
                )
              }
            />
          ))}
        </ChipGroup>
      </Field>
      <TextField
        {...getInputProps('maxDepth')}
        label={t('mySpots.editor.maxDepth')}
        suffix={formatter.getUnitSymbol('depth')}
        error={getErrorMessage(getErrorCode('maxDepth'), {
          range: formatter.formatRange('depth', 0, MAX_DEPTH_M),
        })}
        inputMode="decimal"
      />
      <TextField
        {...getInputProps('notes')}
        label={t('mySpots.editor.notes')}
        placeholder={t('mySpots.editor.notesPlaceholder')}
        error={getErrorMessage(getErrorCode('notes'), {
          maxLength: MAX_NOTES_LENGTH,
        })}
        multiline
      />
      <DiscardChangesGuard hasChanges={form.dirty && !isSaved} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 14 } });
