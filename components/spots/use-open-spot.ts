import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

/** Pushes Spot Detail, so that going back from a nearby spot returns to the previous one. */
export function useOpenSpot(): (spotId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    spotId => {
      // After the first press of a double tap, this screen is no longer focused.
      if (navigation.isFocused()) {
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push('SpotDetail', { spotId }));
      }
    },
    [navigation],
  );
}
