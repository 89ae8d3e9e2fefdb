import {
  MAX_MODEL_SCORE_DIFFERENCE,
  SCORE_REASONS,
} from '@sumbi/models/conditions';
import { omit, trimEnd } from 'es-toolkit';
import { z } from 'zod';
import type { Config } from '../config';
import type { Scorer, ScoringInput } from './scorer';

const answerSchema = z.object({
  score: z.int().min(0).max(100),
  reason: z.enum(SCORE_REASONS),
});

const choiceSchema = z.object({
  // Any other reason, such as "length", means that the content is incomplete.
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string() }),
});

const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: {
    name: 'dive_score',
    schema: omit(z.toJSONSchema(answerSchema), ['$schema']),
  },
};

/** The prompt describes the answer too, because llama.cpp does not show the schema to the model. */
function buildPrompt(input: ScoringInput): string {
  return `Rate the current surface conditions at a dive site from 0 (undivable) to 100 (ideal).
"formula" is a baseline from wave height, wind speed and water temperature alone. Adjust its score by at most ${MAX_MODEL_SCORE_DIFFERENCE} points for what it ignores:
- A high swell with a long period causes surge underwater.
- Gusts and current make surface swims and boat pickups harder.
- Recent rain reduces visibility, mostly near shore.
- Waves matter more at a shore entry, and every factor matters more at a beginner site.
Field names end in their unit (M metres, S seconds, Ms metres per second, C Celsius, Mm millimetres). null means unknown.

${JSON.stringify(input)}

Answer with JSON only: {"score": <integer>, "reason": <code>}. The code names the deciding factor and is one of: ${SCORE_REASONS.join(
    ', ',
  )}.`;
}

/** Removes a reasoning block and a code fence, which some servers leave around the answer. */
function extractJson(content: string): string {
  return content.replace(/^.*<\/think>/s, '').replace(/```(json)?/g, '');
}

/** Creates a scorer for any server that implements the chat-completions API. Returns undefined without `SCORER_URL`. */
export function createChatCompletionsScorer(
  config: Pick<
    Config,
    'SCORER_URL' | 'SCORER_MODEL' | 'SCORER_API_KEY' | 'SCORER_REASONING_EFFORT'
  >,
): Scorer | undefined {
  if (!config.SCORER_URL) {
    return undefined;
  }
  const apiKey = config.SCORER_API_KEY;
  const url = `${trimEnd(config.SCORER_URL, '/')}/v1/chat/completions`;
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };

  return {
    async scoreConditions(input, signal) {
      const body = JSON.stringify({
        model: config.SCORER_MODEL,
        messages: [{ role: 'user', content: buildPrompt(input) }],
        temperature: 0,
        max_tokens: 512,
        reasoning_effort: config.SCORER_REASONING_EFFORT,
        response_format: RESPONSE_FORMAT,
      });
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal,
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(
          `The scoring model responded with status ${response.status}.`,
        );
      }
      const [choice] = completionSchema.parse(await response.json()).choices;
      return answerSchema.parse(
        JSON.parse(extractJson(choice.message.content)),
      );
    },
  };
}
