import type { Collection } from '@sumbi/models/collection';
import { selectCollection } from '../../stores/collection';
import { useAppStore } from '../common';

/** Empty for a guest. */
export function useCollection(): Collection {
  const speciesById = useAppStore('catalog', state => state.speciesById);
  return useAppStore('records', state => selectCollection(state, speciesById));
}
