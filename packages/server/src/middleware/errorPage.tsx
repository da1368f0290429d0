// Tells a browser's failed request from the app's, and answers it with a page.

import { linkPrefixes } from '@softpedal/shared';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import ErrorPage from '../pages/ErrorPage';
import { sendPage } from '../pages/sendPage';

const PAGE_NAMES = [...linkPrefixes('either'), ...linkPrefixes('web')].map(
  prefix => prefix.replaceAll('/', '')
);
/** A page's path, however much of its last part was cut off. */
const PAGE_PATH = new RegExp(`^/(${PAGE_NAMES.join('|')})(/[^/]*)?$`);

export function wantsPage(request: Request): boolean {
  return (
    request.accepts('json', 'html') === 'html' ||
    (request.method === 'GET' && PAGE_PATH.test(request.path))
  );
}

/** A browser cannot sign in, so to it every refusal is a link that does not work. */
export function sendErrorPage(
  context: Context,
  response: Response,
  status: number
): void {
  const isOurFault = status >= 500;
  response.status(isOurFault ? status : 404);
  sendPage(
    context,
    response,
    <ErrorPage cause={isOurFault ? 'unavailable' : 'unknown'} />
  );
}
