import { test as baseTest, expect } from '@playwright/test';

const LOCAL_URL = /^(https?:\/\/localhost[:/]|data:|blob:)/;

/** Fails a test on any request that would leave localhost, and on any console warning or error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const faults = [];
    await page.context().route(
      (url) => !LOCAL_URL.test(url.href),
      (route) => {
        faults.push(`external request: ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('pageerror', (error) => faults.push(`page error: ${error.message}`));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) faults.push(`console: ${message.text()}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
