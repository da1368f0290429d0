import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/__tests__/**/*.test.ts'],
    globalSetup: './dev/testing/servers/templateDatabase.ts',
    testTimeout: 60_000,
    hookTimeout: 180_000,
    // Each file runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Loading the server's modules anew for each file would take longer than its tests.
    isolate: false,
    // Many tests cause the errors that the server then logs.
    silent: 'passed-only',
  },
});
