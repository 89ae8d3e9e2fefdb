import { isWeatherFresh } from '@sumbi/models/conditions';
import { buildScoringInput } from '../scoring/scorer';
import type { ConditionsContext } from './context';
import { storeModelScore } from './queries';
import type { FetchedWeather } from './weather-fetcher';

const SCORING_TIMEOUT_MS = 30_000;

/**
 * Creates a job that calls the scorer and stores its answer. The job never rejects:
 * without a stored answer, the formula applies. It does not retain the series, so
 * a queue of jobs stays small.
 */
export function createScoringJob(
  { pool, clock, logger, scorer, tasks, getCacheKey }: ConditionsContext,
  { site, series, fetchedAt }: FetchedWeather,
): () => Promise<void> {
  const input = buildScoringInput(site, series, fetchedAt.getTime());

  return async () => {
    if (
      !scorer ||
      !input ||
      !isWeatherFresh(fetchedAt, clock.now().getTime())
    ) {
      return;
    }
    try {
      await tasks.runTask(SCORING_TIMEOUT_MS, async signal => {
        const modelScore = await scorer.scoreConditions(input, signal);
        await storeModelScore(pool, getCacheKey(site), modelScore, fetchedAt);
      });
    } catch (error) {
      logger.warn({ err: error, siteId: site.id }, 'Model scoring failed');
    }
  };
}
