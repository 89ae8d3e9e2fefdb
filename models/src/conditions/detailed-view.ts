import type { Conditions, DayForecast, DaySummary } from './conditions';
import { isNewerSummary, type ConditionsView } from './view';

/** A view with the hours, tides and secondary values that only a spot's details have. */
export interface DetailedView
  extends Omit<Conditions, 'source'>,
    Pick<ConditionsView, 'status' | 'localDate'> {
  /** When the hours and tides were fetched. It can precede `fetchedAt`. */
  detailsFetchedAt: string | null;
}

const MISSING_DAY_DETAILS: Omit<DayForecast, keyof DaySummary> = {
  windSpeedMaxMs: null,
  waterTempC: null,
  airTempMinC: null,
  airTempMaxC: null,
  precipitationMm: null,
  uvIndexMax: null,
  weather: null,
  daylight: null,
  bestWindow: null,
  hours: [],
  tide: null,
};

/**
 * Adds `details` to `view`. Every value of `view` is kept, so that a spot's page agrees
 * with its pin and row. Older details contribute their days but no current values.
 */
export function getDetailedView(
  view: ConditionsView,
  details: Conditions | undefined,
): DetailedView {
  const current =
    details && !isNewerSummary(view, details) ? details : undefined;
  return {
    wavePeriodS: current?.wavePeriodS ?? null,
    waveDirectionDeg: current?.waveDirectionDeg ?? null,
    windGustMs: current?.windGustMs ?? null,
    windDirectionDeg: current?.windDirectionDeg ?? null,
    weather: current?.weather ?? null,
    tideStation: details?.tideStation ?? null,
    detailsFetchedAt: details?.fetchedAt ?? null,
    ...view,
    forecast: view.forecast.map(day => ({
      ...MISSING_DAY_DETAILS,
      ...details?.forecast.find(({ date }) => date === day.date),
      ...day,
    })),
  };
}
