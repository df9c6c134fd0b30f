import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
