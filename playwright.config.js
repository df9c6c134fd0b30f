import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

const { executablePath, args } = chromiumOptions();

// A test's page closes before optimising its code or collecting its garbage would pay off.
const SHORT_LIVED_PAGE_FLAGS = '--js-flags=--no-opt --no-maglev --no-flush-bytecode --min-semi-space-size=32';
const NO_TOOLBAR_ANIMATIONS_FLAG = '--animation-duration-scale=0';

export default defineConfig({
  testDir: 'test/browser',
  // The server is plain JavaScript, which Playwright need not compile.
  build: { external: ['**/{backend,dev,domain}/**/*.js'] },
  fullyParallel: true,
  // Each worker starts a server and a browser, and PostgreSQL allows 100 connections by default.
  workers: availableParallelism() > 2 ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath, args: [...args, SHORT_LIVED_PAGE_FLAGS, NO_TOOLBAR_ANIMATIONS_FLAG] },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
