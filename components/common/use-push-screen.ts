import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

type ParamList = ReactNavigation.RootParamList;

/** Returns a function that pushes a screen, even if the current one has the same name. */
export function usePushScreen() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends keyof ParamList>(name: Name, params: ParamList[Name]) => {
      // After the first press of a double tap, this screen is no longer focused.
      if (navigation.isFocused()) {
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push(name, params));
      }
    },
    [navigation],
  );
}
