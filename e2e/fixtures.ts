import { test as baseTest, expect } from '@playwright/test';

const LOCAL_URL = /^(https?:\/\/localhost[:/]|data:|blob:)/;

/** Fails a test on any request that would leave localhost, and on any console warning or error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const faults = [];
    page.context().on('request', (request) => {
      if (!LOCAL_URL.test(request.url())) faults.push(`external request: ${request.url()}`);
    });
    page.on('pageerror', (error) => faults.push(`page error: ${error.message}`));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) faults.push(`console: ${message.text()}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
