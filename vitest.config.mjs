import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Nest finds dependencies and DTO classes through decorator metadata.
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    include: ['{contract,server,dev,bench}/**/*.test.ts'],
    globalSetup: ['server/test/template-database.ts'],
    setupFiles: ['server/test/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 25 } },
    // Each file runs its own servers, and PostgreSQL allows 100 connections.
    maxWorkers: 2,
    // Loading Nest once for each worker, not for each file, halves the run.
    isolate: false,
  },
});
