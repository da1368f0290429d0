// One log line for each request. It names the route's pattern and never the
// address itself, which can hold a position or a link's secret.

import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Context } from '../context';

export function logRequests({ log }: Context): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    response.locals.requestId = requestId;
    response.set('X-Request-Id', requestId);
    response.on('close', () => {
      log.info({
        requestId,
        method: request.method,
        route: request.route?.path,
        status: response.writableFinished ? response.statusCode : 'aborted',
        error: response.locals.errorCode,
        ms: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
