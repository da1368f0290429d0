// Answers a browser with a page, in its language. React runs on the server only.

import { LANGUAGES, type Language } from '@softpedal/shared';
import type { Request, Response } from 'express';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { BaseContext } from '../context';
import { translator } from '../i18n';
import { PageContext } from './PageContext';

const CONTENT_POLICY = [
  "default-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** The app adds `?lang=`, since its language need not be the browser's. */
export function pageLanguage(request: Request): Language {
  const known = (wanted: unknown): Language | undefined =>
    LANGUAGES.find(language => language === wanted);
  return (
    known(request.query.lang) ??
    known(request.acceptsLanguages(...LANGUAGES)) ??
    'en'
  );
}

export function sendPage(
  { settings, clock }: BaseContext,
  response: Response,
  page: ReactElement
): void {
  const language = pageLanguage(response.req);
  const values = {
    language,
    t: translator(language),
    userAgent: response.req.get('User-Agent') ?? '',
    settings,
    now: clock.now(),
  };
  const markup = renderToStaticMarkup(
    <PageContext value={values}>{page}</PageContext>
  );
  response
    .set('Cache-Control', 'no-store')
    .set('Content-Security-Policy', CONTENT_POLICY)
    .type('html')
    .send(`<!doctype html>${markup}`);
}
