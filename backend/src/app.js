import cors from 'cors';
import express from 'express';
import { answerError, answerNotFound } from './middleware/errorHandler.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { apiRoutes } from './routes/apiRoutes.js';
import { webRoutes } from './routes/webRoutes.js';

export function createApp(services, settings) {
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(securityHeaders(settings));
  // Any origin may call: access comes from a bearer token, which a browser never adds by itself.
  app.use(cors({ exposedHeaders: ['Date', 'Retry-After'], maxAge: 7_200 }));
  app.use(apiRoutes(services, settings));
  app.use(webRoutes(settings.webDir));
  app.use(answerNotFound);
  app.use(answerError);
  return app;
}
