import { HOUR_MS } from '@sumbi/models/time';
import { useCallback, useEffect, useState } from 'react';
import type { RefreshStatus } from '../../stores/conditions-store';
import { useAppStore, useDeviceServices } from '../common';

/** Calls `loadConditions` whenever it changes, on foreground, on reconnect and each hour. */
export function useConditionsRefresh(
  loadConditions: () => Promise<RefreshStatus>,
) {
  const { subscribeToForeground, reportError } = useDeviceServices();
  const isOnline = useAppStore('device', state => state.isOnline);
  const hourIndex = useAppStore('device', state =>
    Math.floor(state.nowMs / HOUR_MS),
  );
  const [status, setStatus] = useState<RefreshStatus>('loading');

  const refreshConditions = useCallback(async () => {
    try {
      setStatus(await loadConditions());
    } catch (error) {
      reportError(error);
      setStatus('unavailable');
    }
  }, [loadConditions, reportError]);

  useEffect(() => {
    refreshConditions();
  }, [refreshConditions, isOnline, hourIndex]);

  useEffect(
    () => subscribeToForeground(refreshConditions),
    [subscribeToForeground, refreshConditions],
  );

  return { status, refreshConditions };
}
