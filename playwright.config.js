import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

const { executablePath, args } = chromiumOptions();

// A test's page closes before optimising its code or collecting its garbage would pay off.
const SHORT_LIVED_PAGE_FLAGS = '--js-flags=--no-opt --no-maglev --no-flush-bytecode --min-semi-space-size=32';

export default defineConfig({
  testDir: 'test/browser',
  // The server is plain JavaScript, which Playwright need not compile.
  build: { external: ['**/{backend,dev,domain}/**/*.js'] },
  fullyParallel: true,
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath, args: [...args, SHORT_LIVED_PAGE_FLAGS] },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
