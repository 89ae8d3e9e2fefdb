import type { FieldErrors } from '@sumbi/models/api';
import {
  createLogDraft,
  parseLogDraft,
  type LogDraft,
  type LogFormValues,
} from '@sumbi/models/logbook';
import type { DiveLog } from '@sumbi/models/records';
import { isEqual } from 'es-toolkit';
import { useFormik } from 'formik';
import { useMemo } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useAppStore } from '../common';
import {
  findFirstErrorField,
  useFieldRefs,
  type FormField,
} from './use-field-refs';
import { useLogErrorMessage } from './use-log-error-message';

interface LogFormOptions {
  initialDraft: LogDraft;
  /** Each is shown until its field is changed. */
  serverErrors: FieldErrors | undefined;
  onSubmit(log: DiveLog): void;
}

export function useLogForm({
  initialDraft,
  serverErrors,
  onSubmit,
}: LogFormOptions) {
  const spotsById = useAppStore('catalog', state => state.spotsById);
  const getLogErrorMessage = useLogErrorMessage();
  const fieldRefs = useFieldRefs();
  const { source, units } = initialDraft;
  const sourceValues = useMemo(
    () => createLogDraft(source, units).values,
    [source, units],
  );

  const parseValues = (values: LogFormValues) =>
    parseLogDraft({ source, units, values }, new Date(), spotsById);

  const formik = useFormik({
    initialValues: initialDraft.values,
    validate: values => parseValues(values).errors,
    onSubmit(values) {
      const { log } = parseValues(values);
      if (log) {
        onSubmit(log);
      }
    },
  });
  const { values, errors, touched, submitCount, setValues } = formik;
  const draft = useMemo(
    () => ({ source, units, values }),
    [source, units, values],
  );

  function getError(field: FormField): string | undefined {
    const isChanged = values[field] !== sourceValues[field];
    const isChecked = submitCount > 0 || (touched[field] && isChanged);
    const localCode = isChecked ? errors[field] : undefined;
    const code = localCode ?? (isChanged ? undefined : serverErrors?.[field]);
    return code && getLogErrorMessage(field, code);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    formik.handleSubmit();
    const fieldErrors = parseValues(values).errors;
    const field = findFirstErrorField(fieldErrors);
    if (field) {
      fieldRefs.scrollToField(field);
      AccessibilityInfo.announceForAccessibility(
        getLogErrorMessage(field, fieldErrors[field]) ?? '',
      );
    }
  }

  return {
    ...fieldRefs,
    draft,
    values,
    hasChanges: !isEqual(values, sourceValues),
    getError,
    submitForm,
    markTouched: (field: FormField) =>
      formik.setFieldTouched(field, true, false),
    changeValues: (changes: Partial<LogFormValues>) =>
      setValues(currentValues => ({ ...currentValues, ...changes })),
  };
}

export type LogFormController = ReturnType<typeof useLogForm>;
