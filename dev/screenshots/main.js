import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { startTestServer } from '../../test/support/server.js';
import { signInBrowser } from '../browser-session.js';
import { chromiumOptions, PHONE } from '../chromium.js';
import { LOGINS } from '../logins.js';
import { prepareWorkspace } from '../seed/index.js';
import { composeStrip } from './strip.js';

const OUTPUT_PATH = 'docs/screenshots.webp';
// A fixed date keeps the sample stays on the same days from run to run.
const STARTS_AT = '2027-07-15T11:40:00+01:00';

/** `openButton` names the row to open from `path`, and `readyText` shows that the screen has rendered. */
const SCREENS = [
  { path: 'calendar', readyText: 'Lucía Ortega' },
  { path: 'inbox', readyText: 'Lucía Ortega' },
  { path: 'inbox', openButton: /Lucía Ortega/, readyText: 'Send now' },
  { path: 'apartments', openButton: /Harbour Loft/, readyText: 'Arrange' },
  { path: 'shopping', readyText: 'Hand soap' },
];

// Runs in the page. A photo's blurred placeholder is 160 pixels wide.
const arePhotosLoaded = () =>
  [...globalThis.document.images]
    .filter((image) => image.checkVisibility())
    .every((image) => image.naturalWidth > 160);

async function captureScreen(page, { path, openButton, readyText }) {
  await page.goto(`./${path}`);
  if (openButton) await page.getByRole('button', { name: openButton }).tap();
  await page.getByText(readyText).filter({ visible: true }).first().waitFor();
  await page.waitForFunction(arePhotosLoaded);
  return page.screenshot({ animations: 'disabled' });
}

const server = await startTestServer({ startsAt: STARTS_AT, webRoot: resolve('dist') });
const browser = await chromium.launch(chromiumOptions());
try {
  await prepareWorkspace(server);
  await server.settle();
  const page = await browser.newPage({
    ...PHONE,
    viewport: { width: 402, height: 874 },
    baseURL: `${server.url}/app/`,
    deviceScaleFactor: 1.5,
    timezoneId: 'Europe/Lisbon',
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  await page.clock.setSystemTime(server.clock.now());
  await signInBrowser(server, page, LOGINS.owner.email);

  const screenshots = [];
  for (const screen of SCREENS) screenshots.push(await captureScreen(page, screen));
  const strip = await composeStrip(screenshots);
  const { size } = await strip.webp({ quality: 85, smartSubsample: true }).toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH} (${Math.round(size / 1000)} kB).`);
} finally {
  await browser.close();
  await server.close();
}
