import { defineConfig } from '@playwright/test';

import { API_URL, APP_URL, getChromiumPath, getDatabaseUrl } from './e2e/support/environment';

const API_PORT = new URL(API_URL).port;

export default defineConfig({
  // The switches of the dev server's fakes are global, so tests run one at a time.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  outputDir: `test-results/${API_PORT}`,
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Phones draw text without hinting, which would change the spacing of letters.
    launchOptions: { executablePath: getChromiumPath(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'sync', testDir: 'e2e/sync' },
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      name: 'API',
      command: 'server/.venv/bin/python -m dev.server.testing',
      url: `${API_URL}/health`,
      env: { PORT: API_PORT, DATABASE_URL: getDatabaseUrl(`wearcast_e2e_${API_PORT}`) },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      name: 'App',
      command: `expo export --platform web && sirv dist --single --quiet --port ${new URL(APP_URL).port} --host 127.0.0.1`,
      cwd: 'dev',
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
