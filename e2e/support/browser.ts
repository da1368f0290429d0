// One headless Chromium for each test file.

import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { afterAll } from 'vitest';

function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name =>
      process.env.PATH.split(path.delimiter).map(folder =>
        path.join(folder, name)
      )
    )
    .find(existsSync);
  const found = process.env.CHROMIUM_PATH || onPath;
  if (!found)
    throw new Error(
      'Put chromium on PATH, or set CHROMIUM_PATH to the browser.'
    );
  return found;
}

export const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});

afterAll(() => browser.close());
