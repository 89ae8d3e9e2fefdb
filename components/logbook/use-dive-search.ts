import { createDiveSearch, type NumberedDive } from '@sumbi/models/logbook';
import { memoize } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { COUNTRY_NAMES } from '../../services/country-names';
import type { CatalogState } from '../../stores/catalog-store';
import { useAppStore } from '../common';
import { useNumberedDives } from './use-numbered-dives';

/** All screens share one index for each version of the catalogue. */
const getDiveSearch = memoize((catalog: CatalogState) =>
  createDiveSearch(catalog, COUNTRY_NAMES),
);

/** Yields to input and rendering before each task. Returns a function that cancels the remaining tasks. */
function scheduleTasks(tasks: (() => void)[]): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTask(index: number): void {
    const runTask = tasks[index];
    if (runTask) {
      timer = setTimeout(() => {
        runTask();
        scheduleTask(index + 1);
      }, 0);
    }
  }

  scheduleTask(0);
  return () => clearTimeout(timer);
}

/** The dives that match `query`, from oldest to newest. Indexing starts on mount, before the user types. */
export function useDiveSearch(query: string): readonly NumberedDive[] {
  const dives = useNumberedDives();
  const { listIndexingTasks, searchDives } = useAppStore(
    'catalog',
    getDiveSearch,
  );
  useEffect(
    () => scheduleTasks(listIndexingTasks(dives)),
    [listIndexingTasks, dives],
  );
  return useMemo(() => searchDives(dives, query), [searchDives, dives, query]);
}
