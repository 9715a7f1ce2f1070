import { test as baseTest, expect } from '@playwright/test';
import { API_URL } from './environment';

export { expect };

/** Points the preview at the test server, and fails the test on an uncaught page error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page.addInitScript((apiUrl) => {
      globalThis.previewApiUrl = apiUrl;
    }, API_URL);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
