import {
  codeRequestSchema,
  sessionRequestSchema,
  type SessionResponse,
} from '@sumbi/models/accounts';
import { Router } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Clock } from '../clock';
import { runTransaction } from '../database';
import { ApiError, parseInput } from '../http/api-error';
import type { Mail, Mailer } from '../mail/mailer';
import { getNetworkKey } from '../rate-limits/network-key';
import { createRateLimiter } from '../rate-limits/rate-limiter';
import {
  deleteAccount,
  findOrCreateAccount,
  isAccountDeleted,
} from './queries';
import {
  authenticateRequest,
  createSession,
  deleteExpiredSessions,
  deleteSession,
} from './sessions';
import {
  consumeSignInCode,
  countCodeAttempt,
  generateSignInCode,
  saveSignInCode,
} from './sign-in-codes';
import { createSignInMail } from './sign-in-mail';

const HOUR_S = 3600;

const accountPathSchema = z.object({ accountId: z.uuid() });

/** The limits per IP address leave room for a dive boat that shares one connection. */
function createSignInLimiters(pool: Pool) {
  return {
    codesPerIp: createRateLimiter(pool, {
      name: 'codesPerIp',
      maxRequestCount: 120,
      windowS: HOUR_S,
    }),
    attemptsPerIp: createRateLimiter(pool, {
      name: 'attemptsPerIp',
      maxRequestCount: 300,
      windowS: HOUR_S,
    }),
    hourlyCodesPerEmail: createRateLimiter(pool, {
      name: 'hourlyCodesPerEmail',
      maxRequestCount: 8,
      windowS: HOUR_S,
    }),
    dailyCodesPerEmail: createRateLimiter(pool, {
      name: 'dailyCodesPerEmail',
      maxRequestCount: 20,
      windowS: 24 * HOUR_S,
    }),
  };
}

export function createAccountsRouter(dependencies: {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
}): Router {
  const { pool, clock, logger, mailer } = dependencies;
  const limiters = createSignInLimiters(pool);
  const router = Router();

  async function sendMail(mail: Mail): Promise<void> {
    await mailer.sendMail(mail).catch(async ({ code, responseCode }) => {
      // The error's message is not logged, because it can quote the recipient.
      logger.warn({ code, responseCode }, 'Sign-in mail failed');
      // Otherwise, retries during an outage would block the address after it.
      await limiters.hourlyCodesPerEmail.refundRequest(mail.to);
      await limiters.dailyCodesPerEmail.refundRequest(mail.to);
      throw new ApiError(
        'serviceUnavailable',
        'The mail server did not accept the sign-in mail.',
      );
    });
  }

  // This route never reads the accounts table, so it cannot reveal whether an account exists.
  router.post('/v1/auth/codes', async (request, response) => {
    const { email, language } = parseInput(codeRequestSchema, request.body);
    await limiters.codesPerIp.countRequest(getNetworkKey(request.ip), response);
    await limiters.hourlyCodesPerEmail.countRequest(email, response);
    await limiters.dailyCodesPerEmail.countRequest(email, response);
    const code = generateSignInCode();
    await sendMail(createSignInMail(email, code, language));
    // Saved last: an unsent code must neither replace a delivered one nor allow new attempts.
    await saveSignInCode(pool, { email, code, language }, clock.now());
    response.status(204).end();
  });

  router.post('/v1/auth/sessions', async (request, response) => {
    const { email, code } = parseInput(sessionRequestSchema, request.body);
    await limiters.attemptsPerIp.countRequest(
      getNetworkKey(request.ip),
      response,
    );
    const now = clock.now();
    await deleteExpiredSessions(pool, now);
    const codeHash = await countCodeAttempt(pool, { email, code }, now);
    const session: SessionResponse = await runTransaction(
      pool,
      async client => {
        const language = await consumeSignInCode(client, email, codeHash);
        const profile = await findOrCreateAccount(
          client,
          { email, language },
          now,
        );
        return { token: await createSession(client, profile.id, now), profile };
      },
    );
    response.status(201).json(session);
  });

  router.delete('/v1/auth/sessions/current', async (request, response) => {
    await authenticateRequest(dependencies, request);
    await deleteSession(pool, request);
    response.status(204).end();
  });

  router.delete('/v1/profile', async (request, response) => {
    const accountId = await authenticateRequest(dependencies, request);
    await runTransaction(pool, client => deleteAccount(client, accountId));
    response.status(204).end();
  });

  router.get('/v1/accounts/:accountId/status', async (request, response) => {
    const { accountId } = parseInput(accountPathSchema, request.params);
    response.json({ isDeleted: await isAccountDeleted(pool, accountId) });
  });

  return router;
}
