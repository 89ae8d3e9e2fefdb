import { CommonActions, useNavigation } from '@react-navigation/native';
import { createLogSpot, getDefaultDateTime } from '@sumbi/models/logbook';
import { useEffect, useEffectEvent } from 'react';
import { useFormatter, useStores } from '../common';
import type { ScreenProps } from '../navigation';
import { findSpot, getDefaultsContext } from './editor-sources';
import type { LogFormController } from './use-log-form';

type EditorProps = ScreenProps<'LogEditor'>;
type Selection = NonNullable<EditorProps['route']['params']['selection']>;

/** Returns a function with which a picker reports to the editor below it. */
export function useSendSelection(editorKey: string) {
  const navigation = useNavigation();
  return (selection: Selection) =>
    navigation.dispatch({
      ...CommonActions.setParams({ selection }),
      source: editorKey,
    });
}

/** Applies each selection that a picker sends to `form`, once. */
export function useReceiveSelection(
  { navigation, route }: EditorProps,
  form: LogFormController,
): void {
  const stores = useStores();
  const { language } = useFormatter();

  const applySelection = useEffectEvent((selection: Selection) => {
    if ('speciesIds' in selection) {
      form.changeValues(selection);
      return;
    }
    const spot = findSpot(stores, selection.spotId);
    if (spot) {
      form.changeValues({
        ...createLogSpot(spot, language),
        dateTime: form.values.isDefaultDateTime
          ? getDefaultDateTime(spot.id, getDefaultsContext(stores))
          : form.values.dateTime,
      });
    }
  });

  const { selection } = route.params;
  useEffect(() => {
    if (selection) {
      applySelection(selection);
      navigation.setParams({ selection: undefined });
    }
  }, [selection, navigation]);
}
