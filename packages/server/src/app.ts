// The Express app. Whatever is mounted below `requireSignIn` needs a token.

import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { answerError, answerNotFound } from './middleware/errors';
import { logRequests } from './middleware/logRequests';
import { readLargeJson, readSmallJson } from './middleware/readJson';
import { requireSignIn } from './middleware/signIn';
import { takeQuickTurn } from './middleware/takeTurn';
import { AREAS } from './routes';
import { sosPressRoutes } from './routes/safety/sos';

export function buildExpressApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUSTED_PROXIES);
  app.use(helmet(), compression(), logRequests(context));
  app.use(sosPressRoutes(context));
  app.use(readSmallJson);

  for (const routes of AREAS.flatMap(area => area.open)) {
    app.use(routes(context));
  }
  app.use(requireSignIn(context), takeQuickTurn, readLargeJson);
  for (const routes of AREAS.flatMap(area => area.signedIn)) {
    app.use(routes(context));
  }

  app.use(answerNotFound, answerError(context));
  return app;
}
