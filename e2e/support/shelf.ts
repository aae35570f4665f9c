import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test, type Locator } from '@playwright/test';
import type { Files, ReaderApp } from './readerApp';

export const rowOf = (app: ReaderApp, text: string | RegExp): Locator =>
  app.page.getByRole('button').filter({ hasText: text });

export async function chooseAction(app: ReaderApp, row: Locator, action: string): Promise<void> {
  await row.locator('..').getByRole('button', { name: 'More actions' }).tap();
  await app.button(action).tap();
}

export async function find(app: ReaderApp, text: string): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Find a book' }).fill(text);
}

export async function pickFolder(app: ReaderApp, name: string, files: Files): Promise<void> {
  const folder = test.info().outputPath(name);
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  await (await app.chooserOf('Open folder')).setFiles(folder);
}

export async function expectSaved(app: ReaderApp): Promise<void> {
  await expect(app.fileRows.first()).toBeVisible();
  await expect(app.text(/^Saving…/)).toHaveCount(0);
}

/** Goes there from the Library. */
export async function showStorage(app: ReaderApp): Promise<void> {
  await app.button('Settings').tap();
  await app.button(/^Storage and backup/).tap();
}
