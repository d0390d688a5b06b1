import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import { answerError, answerNotFound } from './middleware/errors.js';
import { observeRequests } from './middleware/observe.js';
import { createRouteHandlers } from './middleware/route.js';
import { limitRequests } from './middleware/rateLimit.js';
import { routes } from './routes/index.js';

const HELMET_OPTIONS = {
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // These headers only affect HTML documents or retired browsers, and the API serves no HTML.
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

const listOf = (setting) => setting?.split(',').map((item) => item.trim());

export function createApp(context, extraRoutes) {
  const { CORS_ORIGINS, MEDIA_DIR, TRUSTED_PROXIES, REQUESTS_PER_MINUTE } = context.settings;
  const app = express();
  app.set('trust proxy', listOf(TRUSTED_PROXIES) ?? false);
  // Routes that can answer 304 name their own version, before they do the work.
  app.set('etag', false);

  app.use(observeRequests(context));
  app.use(helmet(HELMET_OPTIONS));
  if (CORS_ORIGINS) {
    app.use(cors({ origin: listOf(CORS_ORIGINS), exposedHeaders: ['ETag'], maxAge: 7200 }));
  }
  if (MEDIA_DIR) app.use('/media', express.static(MEDIA_DIR, { maxAge: '1d' }));
  app.use(limitRequests(REQUESTS_PER_MINUTE));
  app.use(compression());

  for (const route of routes) app[route.method](route.path, createRouteHandlers(context, route));
  if (extraRoutes) app.use(extraRoutes(context));

  app.use(answerNotFound, answerError(context.log));
  return app;
}
