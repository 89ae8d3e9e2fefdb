import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createAccountsRouter } from './accounts/routes';
import { createCatalogCache } from './catalog/catalog-cache';
import { createCatalogRouter } from './catalog/routes';
import type { Clock } from './clock';
import { createConditionsRouter } from './conditions/routes';
import type { ConditionsService } from './conditions/service';
import { createHealthRouter } from './health/routes';
import { createErrorHandler, rejectUnknownRoute } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/media-store';
import { createMediaRouter } from './media/routes';
import { createMySpotsRouter } from './my-spots/routes';
import { createRecordsRouter } from './records/routes';
import { createReviewsRouter } from './reviews/routes';

export interface AppDependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  mediaStore: MediaStore;
  conditionsService: ConditionsService;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

/** The default, which a cacheable route overrides. iOS would otherwise keep personal responses after sign-out. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: AppDependencies): Express {
  const context = {
    ...dependencies,
    catalogCache: createCatalogCache(dependencies.pool),
  };
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  // The routes that support conditional requests set their own ETag.
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(disableCaching);
  app.use(compression());
  app.use(express.json({ limit: '1mb' }));

  app.use(createHealthRouter(context));
  app.use(createCatalogRouter(context));
  app.use(createConditionsRouter(context));
  app.use(createAccountsRouter(context));
  app.use(createRecordsRouter(context));
  app.use(createMediaRouter(context));
  app.use(createMySpotsRouter(context));
  app.use(createReviewsRouter(context));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
