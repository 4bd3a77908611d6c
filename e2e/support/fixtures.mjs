import { test as baseTest, expect } from '@playwright/test';
import { runWithClient } from '../../dev/database/databaseAdmin.mjs';

export { expect };

// Worker processes start after global setup, and inherit the variables that it sets.
export const test = baseTest.extend({
  baseURL: process.env.E2E_PREVIEW_URL,

  /** The real server's URL. */
  apiUrl: process.env.E2E_API_URL,

  /** A pg client of the real server's database, which all tests of a run share. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  database: ({}, use) => runWithClient(process.env.E2E_DATABASE_NAME, use),

  /** Fails the test on any console error or uncaught exception. */
  page: async ({ page }, use) => {
    const errorMessages = [];
    page.on('pageerror', error => errorMessages.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        errorMessages.push(`${message.text()} (${message.location().url})`);
      }
    });
    await use(page);
    expect(errorMessages, 'console errors and page errors').toEqual([]);
  },
});
