import { test as base, expect } from '@playwright/test';
import { serveWebBuild } from '../../bin/webServer';
import { ReaderApp } from './readerApp';

/** Every test starts in a fresh install's Library, and fails on an uncaught error or a request to another origin. */
export const test = base.extend<{ app: ReaderApp }, { origin: string }>({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveWebBuild();
      await provide(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  app: async ({ page, context, origin }, provide) => {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
    context.on('request', (sent) => {
      const url = sent.url();
      if (!url.startsWith('data:') && new URL(url).origin !== origin) faults.push(`Requested: ${url}`);
    });
    const app = new ReaderApp(page);
    await app.start();
    await provide(app);
    expect(faults).toEqual([]);
  },
});

export { expect };
