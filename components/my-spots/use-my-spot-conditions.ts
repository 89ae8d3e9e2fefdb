import {
  getConditionsView,
  getDetailedView,
  type DetailedView,
} from '@sumbi/models/conditions';
import {
  getWeatherCell,
  hasPosition,
  type LocatedMySpot,
} from '@sumbi/models/my-spots';
import type { MySpot } from '@sumbi/models/records';
import { useCallback, useMemo } from 'react';
import type { RefreshStatus } from '../../stores/conditions-store';
import { useAppStore } from '../common';
import { useConditionsRefresh, type SpotConditions } from '../conditions';

/** Returns the conditions that the phone has for `spot`, without requesting them. */
export function useMySpotView(spot: MySpot): DetailedView | null {
  const nowMs = useAppStore('device', state => state.nowMs);
  const conditions = useAppStore('mySpotConditions', state =>
    hasPosition(spot)
      ? state.conditionsByCellId.get(getWeatherCell(spot).id)
      : undefined,
  );
  return useMemo(() => {
    const view = getConditionsView(conditions, nowMs);
    return view && getDetailedView(view, conditions);
  }, [conditions, nowMs]);
}

/** The requests need the session token, so they wait for the keychain and repeat after Sign-in. */
function useSessionRefresh(loadConditions: () => Promise<RefreshStatus>) {
  const sessionStatus = useAppStore('account', state => state.sessionStatus);
  return useConditionsRefresh(
    useCallback(
      async () =>
        sessionStatus === 'restoring' ? 'loading' : loadConditions(),
      [sessionStatus, loadConditions],
    ),
  );
}

export function useMySpotConditions(spot: LocatedMySpot): SpotConditions {
  const refreshConditions = useAppStore(
    'mySpotConditions',
    state => state.refreshConditions,
  );
  const view = useMySpotView(spot);
  const refreshState = useSessionRefresh(
    useCallback(() => refreshConditions(spot), [refreshConditions, spot]),
  );
  return { ...refreshState, view };
}

/** Loads the scores of a list. */
export function useMySpotPrefetch(spots: MySpot[]) {
  const prefetchConditions = useAppStore(
    'mySpotConditions',
    state => state.prefetchConditions,
  );
  return useSessionRefresh(
    useCallback(
      () => prefetchConditions(spots.filter(hasPosition)),
      [prefetchConditions, spots],
    ),
  );
}
