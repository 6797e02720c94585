/** Finds the installed Chromium. Playwright downloads no browser of its own. */
import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      path => path !== null,
    );
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--disable-quic',
      // As on a phone, scrolling then moves a layer instead of repainting it.
      '--enable-prefer-compositing-to-lcd-text',
      '--enable-unsafe-swiftshader',
    ],
  };
}
