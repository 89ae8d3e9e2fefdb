import {
  getDetailedView,
  HOUR_MS,
  isNewerSummary,
  type DetailedView,
} from '@sumbi/models/conditions';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type {
  RefreshStatus,
  SpotReference,
} from '../../stores/conditions-store';
import { useAppStore, useDeviceServices } from '../common';

export interface SpotConditions {
  /** Null if the phone has no conditions for today or later. */
  view: DetailedView | null;
  /** The result of the last request, or `loading` until the first one ends. */
  status: RefreshStatus;
  /** True only during a call of `refresh`, so that automatic refreshes show no spinner. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Loads a spot's conditions, and reloads them on foreground, on reconnect and each hour. */
export function useSpotConditions({
  spotId,
  spotKind,
}: SpotReference): SpotConditions {
  const { subscribeToForeground, reportError } = useDeviceServices();
  const isOnline = useAppStore('device', state => state.isOnline);
  const hourIndex = useAppStore('device', state =>
    Math.floor(state.nowMs / HOUR_MS),
  );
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
  const [status, setStatus] = useState<RefreshStatus>('loading');
  const [isRefreshing, setIsRefreshing] = useState(false);

  const loadDetails = useCallback(async () => {
    try {
      setStatus(await refreshDetails({ spotId, spotKind }));
    } catch (error) {
      reportError(error);
      setStatus('unavailable');
    }
  }, [refreshDetails, reportError, spotId, spotKind]);

  useEffect(() => {
    loadDetails();
  }, [loadDetails, isOnline, hourIndex]);

  useEffect(
    () => subscribeToForeground(loadDetails),
    [subscribeToForeground, loadDetails],
  );

  const areDetailsOutdated =
    summary && details && isNewerSummary(summary, details);
  useEffect(() => {
    if (areDetailsOutdated) {
      loadDetails();
    }
  }, [areDetailsOutdated, loadDetails]);

  const view = useMemo(
    () => (summary ? getDetailedView(summary, details) : null),
    [summary, details],
  );

  async function refresh() {
    setIsRefreshing(true);
    await loadDetails();
    setIsRefreshing(false);
  }

  return { view, status, isRefreshing, refresh };
}
