import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium reads only the last --disable-features, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // Each window would start a renderer for its address bar, which costs over a second of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These call Google's servers.
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** Playwright's launch options for the machine's own Chromium. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`] };
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };
