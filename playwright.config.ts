import { defineConfig } from '@playwright/test';

import {
  API_ORIGIN,
  API_PORT,
  APP_ORIGIN,
  APP_PORT,
  DATABASE_URL,
  DEMO_DATE,
} from './e2e/support/environment';
import { findChromium } from './scripts/findChromium';

export const appWebServer = {
  command: `expo export --platform web --output-dir dist dev && serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${APP_PORT} dev/dist`,
  url: APP_ORIGIN,
  env: {
    EXPO_PUBLIC_DEV_API_PORT: API_PORT,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NO_UPDATE_CHECK: '1',
  },
  reuseExistingServer: !process.env.CI,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'app', testDir: 'e2e/app' },
    { name: 'screens', testDir: 'e2e/screens' },
    {
      name: 'console',
      testMatch: 'console.spec.ts',
      use: { viewport: { width: 1280, height: 800 } },
    },
  ],
  webServer: [
    {
      command: 'go -C server run ./dev',
      url: `${API_ORIGIN}/readyz`,
      env: { DATABASE_URL, DEMO_DATE, LISTEN_ADDRESS: `127.0.0.1:${API_PORT}` },
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      timeout: 600_000,
    },
    appWebServer,
  ],
});
