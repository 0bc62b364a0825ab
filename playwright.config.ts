import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/findChromium';
import {API_PORT, PREVIEW_PORT} from './e2e/support/ports';

const VITE_OPTIONS = `--config dev/preview/vite.config.mts --outDir ../../build/preview-${PREVIEW_PORT} --logLevel warn`;

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

function defineScreenshotProject(
  name: string,
  colorScheme: 'light' | 'dark',
  viewport: typeof PHONE,
) {
  return {
    name: `screenshots-${name}`,
    testMatch: '**/*.screenshots.ts',
    use: {colorScheme, viewport, deviceScaleFactor: 2},
  };
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${PREVIEW_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: PHONE,
    hasTouch: true,
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'flows', testMatch: '**/*.spec.ts'},
    defineScreenshotProject('light', 'light', PHONE),
    defineScreenshotProject('dark', 'dark', PHONE),
    defineScreenshotProject('small-light', 'light', SMALL_PHONE),
    defineScreenshotProject('small-dark', 'dark', SMALL_PHONE),
  ],
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    env: {API_URL: `http://127.0.0.1:${API_PORT}`},
    timeout: 180_000,
  },
});
