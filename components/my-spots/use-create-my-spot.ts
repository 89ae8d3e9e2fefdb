import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { MySpot } from '@sumbi/models/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppStore, useDeviceServices } from '../common';

/**
 * Returns a function that opens the editor for a new spot named `name`. If the user saves
 * it, `onCreate` is called once the calling screen has the focus again.
 */
export function useCreateMySpot(
  onCreate: (spot: MySpot) => void,
): (name: string) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { createUuid } = useDeviceServices();
  const [newSpotId, setNewSpotId] = useState(createUuid);
  const savedSpot = useAppStore('records', state =>
    state.records.mySpot.get(newSpotId),
  );

  const deliverSpot = useEffectEvent((spot: MySpot) => {
    setNewSpotId(createUuid());
    onCreate(spot);
  });
  useEffect(() => {
    if (savedSpot && isFocused) {
      deliverSpot(savedSpot);
    }
  }, [savedSpot, isFocused]);

  return name =>
    navigation.navigate('MySpotEditor', { newSpot: { id: newSpotId, name } });
}
