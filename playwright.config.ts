import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAIN_SCREENS = /@main/;

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

const screenshotVariants = [
  { name: 'en-light', use: { locale: 'en' } },
  { name: 'ar-dark', use: { locale: 'ar', colorScheme: 'dark' as const } },
  { name: 'ur-light', use: { locale: 'ur' }, grep: MAIN_SCREENS },
  { name: 'id-light', use: { locale: 'id' }, grep: MAIN_SCREENS },
  {
    name: 'en-320',
    use: { locale: 'en', viewport: { width: 320, height: 640 } },
    grep: MAIN_SCREENS,
  },
];

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en',
    // Deliberately not Riyadh: no result may depend on the phone's time zone.
    timezoneId: 'Asia/Jakarta',
    viewport: { width: 390, height: 844 },
    permissions: ['camera'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...screenshotVariants.map((variant) => ({
      ...variant,
      name: `screenshots-${variant.name}`,
      testMatch: '*.screens.ts',
    })),
  ],
});
