import { describe, expect, it, onTestFinished } from 'vitest';
import { startFakeScorerServer } from '../../../__tests__/support/fake-scorer-server';
import {
  BOAT_SITE,
  createSeries,
  NOW_MS,
} from '../../../__tests__/support/weather-fixtures';
import { createChatCompletionsScorer } from './chat-completions';
import { buildScoringInput } from './scorer';

const ANSWER = '{"score":88,"reason":"longSwell"}';

async function setUpScorer(config = {}) {
  const model = await startFakeScorerServer();
  onTestFinished(model.close);
  model.setContent(ANSWER);
  const scorer = createChatCompletionsScorer({
    ...model.environment,
    ...config,
  });
  const input = buildScoringInput(BOAT_SITE, createSeries(), NOW_MS);
  const requestScore = () =>
    scorer.scoreConditions(input, new AbortController().signal);
  return { model, requestScore };
}

describe('the chat-completions scorer', () => {
  it('is absent without SCORER_URL', () => {
    expect(createChatCompletionsScorer({})).toBeUndefined();
  });

  it('sends the configured key, model and reasoning effort', async () => {
    const { model, requestScore } = await setUpScorer({
      SCORER_API_KEY: 'test-key',
      SCORER_MODEL: 'test-model',
      SCORER_REASONING_EFFORT: 'none',
    });

    await requestScore();

    const [{ url, headers, body }] = model.requests;
    expect(url.pathname).toBe('/v1/chat/completions');
    expect(headers.authorization).toBe('Bearer test-key');
    expect(JSON.parse(body)).toMatchObject({
      model: 'test-model',
      reasoning_effort: 'none',
    });
  });

  it('constrains the answer with a named JSON schema', async () => {
    const { model, requestScore } = await setUpScorer();

    await requestScore();

    expect(JSON.parse(model.requests[0].body).response_format).toMatchObject({
      type: 'json_schema',
      json_schema: {
        name: 'dive_score',
        schema: { required: ['score', 'reason'], additionalProperties: false },
      },
    });
  });

  it.each([
    '"swellPeriodS":11',
    '"windGustMs":6',
    '"rainLast72HoursMm":0',
    '"currentSpeedMs":0.2',
    '"entryTypes":["boat"]',
    '"difficulty":"beginner"',
  ])('shows the model %s', async expectedText => {
    const { model, requestScore } = await setUpScorer();

    await requestScore();

    expect(JSON.parse(model.requests[0].body).messages[0].content).toContain(
      expectedText,
    );
  });

  it.each([
    ['plain JSON', ANSWER],
    ['a reasoning block', `<think>\n{"score":1}\n</think>\n${ANSWER}`],
    ['a code fence', `\`\`\`json\n${ANSWER}\n\`\`\``],
  ])('reads an answer with %s', async (_description, content) => {
    const { model, requestScore } = await setUpScorer();
    model.setContent(content);

    expect(await requestScore()).toEqual({ score: 88, reason: 'longSwell' });
  });

  it.each([
    ['no content', null],
    ['prose', 'Conditions look fine.'],
    ['a score above 100', '{"score":101,"reason":"calm"}'],
    ['a fractional score', '{"score":88.5,"reason":"calm"}'],
    ['an unknown reason', '{"score":88,"reason":"sharks"}'],
  ])('rejects an answer with %s', async (_description, content) => {
    const { model, requestScore } = await setUpScorer();
    model.setContent(content);

    await expect(requestScore()).rejects.toThrow();
  });

  it('rejects an answer that reached the token limit', async () => {
    const { model, requestScore } = await setUpScorer();
    model.setContent(ANSWER, 'length');

    await expect(requestScore()).rejects.toThrow('finish_reason');
  });

  it('rejects an error status', async () => {
    const { model, requestScore } = await setUpScorer();
    model.resetHandler();

    await expect(requestScore()).rejects.toThrow('status 503');
  });
});
