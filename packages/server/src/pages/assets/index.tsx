// The files that pages load, by name.

import { readFileSync } from 'node:fs';
import { renderToStaticMarkup } from 'react-dom/server';
import Logo from '../parts/Logo';
import { TOKEN_VARIABLES } from './tokenVariables';

function read(name: string): string {
  return readFileSync(new URL(name, import.meta.url), 'utf8');
}

export const ASSETS = {
  'page.css': TOKEN_VARIABLES + read('page.css'),
  'refresh.js': read('refresh.js'),
  'logo.svg': renderToStaticMarkup(<Logo xmlns="http://www.w3.org/2000/svg" />),
};

/** With no host, so that a page works by whichever name it was reached. */
export function assetPath(
  publicUrl: string,
  name: keyof typeof ASSETS
): string {
  return new URL(`${publicUrl}/assets/${name}`).pathname;
}
