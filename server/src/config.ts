import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// URL',
});
const positiveIntegerSchema = z.coerce
  .number('must be a positive integer')
  .int()
  .positive();

/** Every environment variable of the server. `.env.example` describes each. */
export const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  LISTEN_HOST: z.string().optional(),
  TRUST_PROXY: z.coerce
    .number('must be the number of reverse proxies')
    .int()
    .min(0)
    .default(0),
  WEATHER_API_URL: httpUrlSchema,
  MARINE_API_URL: httpUrlSchema,
  WEATHER_API_KEY: z.string().optional(),
  WEATHER_DAILY_QUOTA: positiveIntegerSchema.optional(),
  SCORER_URL: httpUrlSchema.optional(),
  SCORER_MODEL: z.string().optional(),
  SCORER_API_KEY: z.string().optional(),
  SCORER_REASONING_EFFORT: z.string().optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string(),
  MEDIA_DIRECTORY: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});
export type Config = z.infer<typeof configSchema>;

/**
 * Validates `environment`, in which an empty variable counts as unset. The error
 * names each invalid variable but not its value, which can be a secret.
 */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = pickBy(environment, value => value !== '');
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    const isMissing = issue.code !== 'custom' && variables[name] === undefined;
    return `Environment variable ${name} ${
      isMissing ? 'is not set' : issue.message
    }.`;
  });
  throw new Error(messages.join('\n'));
}
