import { useCallback } from 'react';
import { usePushScreen } from '../common';

export function useOpenSpot(): (spotId: string) => void {
  const pushScreen = usePushScreen();
  return useCallback(
    spotId => pushScreen('SpotDetail', { spotId }),
    [pushScreen],
  );
}
