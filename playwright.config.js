const { defineConfig } = require('@playwright/test');
const { LAUNCH_OPTIONS } = require('./e2e/support/chromium');
const { API_PORT, API_URL, PREVIEW_PORT, TIME_ZONE } = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // The tests share one server, whose scheduler some of them run as of another time.
  workers: 1,
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmarks', timeout: 600_000 },
  ],
  webServer: [
    {
      command: `scripts/server-python -m dev --port ${API_PORT} --database-suffix e2e --reset`,
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    {
      command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
    },
  ],
});
