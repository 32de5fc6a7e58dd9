import { test as baseTest, expect } from '@playwright/test';

/** Fails a test on any console error, and on any request that leaves the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('console', message => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.on('pageerror', error => problems.push(`Uncaught error: ${error.stack}`));
    await context.route(
      url => url.protocol.startsWith('http') && url.origin !== baseURL,
      route => {
        problems.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
