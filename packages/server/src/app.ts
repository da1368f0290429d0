// The Express app. Whatever is mounted below `requireSignIn` needs a token.

import { LIMITS } from '@softpedal/shared';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { answerError, answerNotFound } from './middleware/errors';
import { logRequests } from './middleware/logRequests';
import { requireSignIn } from './middleware/signIn';
import { AREAS } from './routes';

export function buildExpressApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUSTED_PROXIES);
  app.use(helmet(), compression(), logRequests(context));
  app.use(express.json({ limit: LIMITS.jsonBytes }));

  for (const routes of AREAS.flatMap(area => area.open)) {
    app.use(routes(context));
  }
  app.use(requireSignIn(context));
  for (const routes of AREAS.flatMap(area => area.signedIn)) {
    app.use(routes(context));
  }

  app.use(answerNotFound, answerError(context));
  return app;
}
