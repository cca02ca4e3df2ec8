import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {findChromium} from './e2e/support/chromium';

const TOUR_OPTIONS = {testDir: 'e2e/tours', testMatch: '*.tour.ts'};

export default defineConfig<{language: string}>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/playwright',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: Math.min(availableParallelism(), 3),
  // Guards against hangs only; no test measures speed.
  timeout: 240_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
    screenshot: 'only-on-failure',
    viewport: {width: 360, height: 640},
    // Not India's, so that a date formatted in the device's time zone shows up as wrong.
    timezoneId: 'America/Los_Angeles',
  },
  projects: [
    {name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts'},
    {name: 'accessibility', ...TOUR_OPTIONS},
    ...['en', 'hi', 'mr'].map(language => ({
      name: `screenshots-${language}`,
      ...TOUR_OPTIONS,
      use: {language},
    })),
  ],
});
