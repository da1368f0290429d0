import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './support/startApp.ts',
    testTimeout: 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    // Each file runs its own Chromium.
    maxWorkers: 2,
  },
});
