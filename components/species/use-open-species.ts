import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

/** Pushes Species Detail, which can already be lower in the stack for another species. */
export function useOpenSpecies(): (speciesId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    speciesId => {
      // After the first press of a double tap, this screen is no longer focused.
      if (navigation.isFocused()) {
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push('SpeciesDetail', { speciesId }));
      }
    },
    [navigation],
  );
}
