// Vite's settings for the browser preview. Its one mapping is the renderer.

import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import {
  createLogger,
  type InlineConfig,
  type Logger,
  type Plugin,
} from 'vite';

export const PREVIEW_PATH = '/preview/';

// Libraries keep their browser halves in `.web` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Animations need the same Babel step here that Metro gives them. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(mobile\/src|ReanimatedSwipeable|bottom-sheet)\/.*\.[jt]sx?$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, disableSourceMaps: true },
          ],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

/** Closing a page resets its socket, which the proxy would report as an error. */
function loggerWithoutResets(): Logger {
  const logger = createLogger('error');
  return {
    ...logger,
    error(message, options) {
      if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message))
        logger.error(message, options);
    },
  };
}

export interface PreviewAddresses {
  port: number;
  serverUrl: string;
  devToolsUrl: string;
}

export function previewConfig({
  port,
  serverUrl,
  devToolsUrl,
}: PreviewAddresses): InlineConfig {
  const define = {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  const moduleTypes = { '.js': 'jsx' } as const;
  // Everything else is the server's, so that app and API share one origin.
  const listening = {
    port,
    strictPort: true,
    proxy: {
      '/dev-tools': devToolsUrl,
      '^/(?!preview|$)': { target: serverUrl, ws: true },
    },
  };
  return {
    configFile: false,
    root: import.meta.dirname,
    base: PREVIEW_PATH,
    cacheDir: path.resolve(import.meta.dirname, '../../node_modules/.vite'),
    logLevel: 'error',
    customLogger: loggerWithoutResets(),
    define,
    plugins: [react(), worklets],
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      // Both pages, or the panel's libraries are found late and all are bundled again.
      entries: ['*.html'],
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [worklets],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: path.join(import.meta.dirname, 'phone.html'),
        moduleTypes,
      },
    },
    server: { ...listening, warmup: { clientFiles: ['./phone.ts'] } },
    preview: listening,
  };
}
