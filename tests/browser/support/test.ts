import { test as base, expect } from '@playwright/test';

import { App } from './app';

export { expect };

/** Gives each test a freshly installed app, and fails it on any page error or request to another host. */
export const test = base.extend<{ app: App; pageErrors: string[] }>({
  pageErrors: async ({ context, baseURL }, provide) => {
    const errors: string[] = [];
    context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    });
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(baseURL) && !/^(blob|data):/.test(url)) errors.push(`A request to ${url}`);
    });
    await provide(errors);
    expect(errors, 'errors on the page').toEqual([]);
  },
  app: async ({ page, pageErrors: _watching }, provide) => {
    const app = new App(page);
    await app.launch();
    await provide(app);
  },
});
