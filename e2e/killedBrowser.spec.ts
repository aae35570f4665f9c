import { chromium } from '@playwright/test';
import { numberedPages, textOfPage } from '../test/books';
import { chromiumLaunchOptions } from './chromium';
import { expect, test } from './support/fixtures';
import { ReaderApp } from './support/readerApp';
import { expectSaved, pickFolder, rowOf } from './support/shelf';

/** Runs `run` in a browser whose profile is on disk, and then ends that browser with no chance to save anything. */
async function untilKilled(run: (app: ReaderApp) => Promise<void>): Promise<void> {
  const context = await chromium.launchPersistentContext(
    test.info().outputPath('profile'),
    chromiumLaunchOptions(),
  );
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  try {
    const app = new ReaderApp(context.pages()[0]);
    await app.start();
    await run(app);
  } finally {
    const closed = context.waitForEvent('close');
    // Playwright starts the browser as the leader of a process group.
    process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
    await closed;
  }
}

test('a killed browser keeps the last page turns', async () => {
  await untilKilled(async (app) => {
    await app.read({ 'book.txt': numberedPages(9) });
    for (const number of [2, 3, 4]) {
      await app.tap('left');
      await app.expectPage(number);
    }
    await app.expectPlaceStored(4);
  });
  await untilKilled(async (app) => {
    await app.fileRows.tap();
    await app.expectPage(4, textOfPage(4));
  });
});

test('a long serial says that it is being saved, and a killed browser keeps what was', async () => {
  const chapters = Object.fromEntries(
    Array.from({ length: 3000 }, (_, n) => [`ch${n + 1}.txt`, `　これは第${n + 1}話である。`]),
  );
  await untilKilled(async (app) => {
    // Reading the last chapter never ends, so the kill comes midway however fast the machine is.
    await app.page.evaluate(() => {
      File.prototype.arrayBuffer = function (this: File) {
        return this.name === 'ch3000.txt' ? new Promise(() => {}) : Blob.prototype.arrayBuffer.call(this);
      };
    });
    await pickFolder(app, 'serial', chapters);
    await rowOf(app, 'ch1.txt').tap();
    await expect(app.pageText).toHaveAttribute('aria-label', /第1話/);
    await app.leaveBook();
    await expect(app.text(/^Saving… 2,\d+ of 3,000$/).first()).toBeVisible();
  });
  await untilKilled(async (app) => {
    await rowOf(app, /ch1\.txt.*not saved/).tap();
    await expect(app.pageText).toHaveAttribute('aria-label', /第1話/);
    await app.leaveBook();

    await pickFolder(app, 'serial', chapters);
    await rowOf(app, 'ch1.txt').tap();
    await expect(app.pageNumber).toHaveText('1 / 3000');
    await app.leaveBook();
    await app.button('Back').tap();
    await expectSaved(app);
    await expect(app.text(/not saved/)).toHaveCount(0);
  });
});
