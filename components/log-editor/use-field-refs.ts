import type { FieldErrors } from '@sumbi/models/api';
import { useRef } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The fields that can have an error, from top to bottom. */
const FIELD_ORDER = [
  'spotId',
  'dateTime',
  'maxDepthM',
  'durationMin',
  'avgDepthM',
  'waterTempC',
  'visibilityM',
  'buddy',
  'notes',
  'startPressureBar',
  'endPressureBar',
  'tankL',
  'oxygenPercent',
  'suit',
  'weightsKg',
  'gear',
] as const;
export type FormField = (typeof FIELD_ORDER)[number];

export function findFirstErrorField(errors: FieldErrors) {
  return FIELD_ORDER.find(field => field in errors);
}

/** Lets a form scroll to and focus its fields by name. */
export function useFieldRefs() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const views = useRef<Partial<Record<FormField, View | null>>>({});
  const inputs = useRef<Partial<Record<FormField, TextInput | null>>>({});

  return {
    scrollViewRef,
    contentRef,

    createViewRef: (field: FormField) => (view: View | null) => {
      views.current[field] = view;
    },

    createInputRef: (field: FormField) => (input: TextInput | null) => {
      inputs.current[field] = input;
    },

    focusField: (field: FormField) => inputs.current[field]?.focus(),

    scrollToField(field: FormField) {
      if (contentRef.current) {
        views.current[field]?.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }),
        );
      }
    },
  };
}
