// One log line for each request. It names the route's pattern and never the
// address itself, which can hold a position or a link's secret.

import type { RequestHandler } from 'express';
import type { Context } from '../context';

export function logRequests({ log }: Context): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      log.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
