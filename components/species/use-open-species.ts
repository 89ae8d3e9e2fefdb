import { useCallback } from 'react';
import { usePushScreen } from '../common';

export function useOpenSpecies(): (speciesId: string) => void {
  const pushScreen = usePushScreen();
  return useCallback(
    speciesId => pushScreen('SpeciesDetail', { speciesId }),
    [pushScreen],
  );
}
