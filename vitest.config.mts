import { defineConfig } from 'vitest/config';
import serverBuild from './server/vite.config.ts';

export default defineConfig({
  oxc: serverBuild.oxc,
  test: {
    include: ['{shared,server/src,dev,test/server}/**/*.test.ts'],
    setupFiles: ['test/helpers/seed-properties.ts'],
    // PGlite's WebAssembly would otherwise spend longer being optimised than a test file runs.
    execArgv: ['--liftoff-only'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
