// The frame of the few web pages that the server shows to people with no app.

import { LANGUAGES, type Language } from '@softpedal/shared';
import type { Request } from 'express';
import { html, type Html } from '../helpers/html';

interface PageContent {
  language: Language;
  title: string;
  head?: Html;
  body: Html;
}

export function browserLanguage(request: Request): Language {
  const accepted = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find(language => language === accepted) ?? 'en';
}

export function renderPage({
  language,
  title,
  head,
  body,
}: PageContent): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          :root {
            color-scheme: light dark;
            --ground: #fcfcfc;
            --tile: #f2f2f7;
            --quiet: #6c6c70;
          }
          @media (prefers-color-scheme: dark) {
            :root {
              --ground: #1c1c1e;
              --tile: #2c2c2e;
              --quiet: #aeaeb2;
            }
          }
          body {
            max-width: 30rem;
            margin: 0 auto;
            padding: 24px 20px;
            background: var(--ground);
            font:
              16px/1.4 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 4px 0 12px;
            font-size: 28px;
            line-height: 1.2;
          }
          .quiet {
            color: var(--quiet);
          }
          .button {
            display: block;
            margin: 16px 0;
            padding: 15px;
            border-radius: 12px;
            background: #0761e0;
            color: #fff;
            font-weight: 600;
            text-align: center;
            text-decoration: none;
          }
        </style>
        ${head ?? null}
      </head>
      <body>
        <header class="quiet">Softpedal</header>
        <main>${body}</main>
      </body>
    </html>`.markup;
}
