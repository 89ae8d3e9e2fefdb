import {
  getDetailedView,
  isNewerSummary,
  type DetailedView,
} from '@sumbi/models/conditions';
import { useCallback, useEffect, useMemo } from 'react';
import type { RefreshStatus } from '../../stores/conditions-store';
import { useAppStore } from '../common';
import { useConditionsRefresh } from './use-conditions-refresh';

export interface SpotConditions {
  /** Null if the phone has no conditions for today or later. */
  view: DetailedView | null;
  /** The result of the last request, or `loading` until the first one ends. */
  status: RefreshStatus;
  refreshConditions(): Promise<void>;
}

/** Loads a spot's conditions, and reloads them on foreground, on reconnect and each hour. */
export function useSpotConditions(spotId: string): SpotConditions {
  const summary = useAppStore('conditions', state =>
    state.viewsBySpotId.get(spotId),
  );
  const details = useAppStore('conditions', state =>
    state.detailsBySpotId.get(spotId),
  );
  const refreshDetails = useAppStore(
    'conditions',
    state => state.refreshDetails,
  );
  const { status, refreshConditions } = useConditionsRefresh(
    useCallback(() => refreshDetails(spotId), [refreshDetails, spotId]),
  );

  const areDetailsOutdated =
    summary && details && isNewerSummary(summary, details);
  useEffect(() => {
    if (areDetailsOutdated) {
      refreshConditions();
    }
  }, [areDetailsOutdated, refreshConditions]);

  const view = useMemo(
    () => (summary ? getDetailedView(summary, details) : null),
    [summary, details],
  );

  return { view, status, refreshConditions };
}
