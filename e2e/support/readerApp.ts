import { expect, type Locator, type Page } from '@playwright/test';
import { bytesOf } from '../../test/sourceFiles';
import { Ink } from '../../test/ink';
import { centreOf, Finger } from './finger';

/** The height of the header, and of the footer, at their default text size. */
export const BAND = 26;

export type Files = Record<string, string | Uint8Array>;

/** The app in one browser tab, with the moves that a reader makes in it. */
export class ReaderApp {
  readonly pageText: Locator;
  readonly pageNumber: Locator;
  readonly finger: Finger;

  constructor(readonly page: Page) {
    this.finger = new Finger(page);
    this.pageText = page.getByTestId('page-text').filter({ visible: true });
    this.pageNumber = page.getByTestId('page-number').filter({ visible: true });
  }

  /** A string must be the whole name. */
  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens under the top one stay in the document, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The rows of the Library or of a contents list. */
  get fileRows(): Locator {
    return this.button(/\.(txt|zip)/i);
  }

  async start(): Promise<void> {
    await this.page.goto('/');
    await expect(this.button('Open file')).toBeVisible();
  }

  async chooserOf(buttonName: string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.button(buttonName).tap(),
    ]);
    return chooser;
  }

  async pick(files: Files, buttonName = 'Open file'): Promise<void> {
    const chooser = await this.chooserOf(buttonName);
    await chooser.setFiles(
      Object.entries(files).map(([name, content]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytesOf(content)),
      })),
    );
  }

  /** Opens a book from the Library, and waits until its pages are counted. */
  async read(files: Files): Promise<void> {
    await this.pick(files);
    await this.expectPage(1);
  }

  async expectPage(number: number, text?: string | RegExp): Promise<void> {
    await expect(this.pageNumber).toHaveText(new RegExp(`^${number} / \\d+$`));
    if (text !== undefined) await expect(this.pageText).toHaveAttribute('aria-label', text);
  }

  async totalPages(): Promise<number> {
    await expect(this.pageNumber).toHaveText(/\/ \d+$/);
    return Number((await this.pageNumber.innerText()).split('/')[1]);
  }

  async shownText(): Promise<string> {
    return (await this.pageText.getAttribute('aria-label'))!;
  }

  async tap(third: 'left' | 'centre' | 'right'): Promise<void> {
    const { width, height } = (await this.pageText.boundingBox())!;
    const x = (width * { left: 1, centre: 3, right: 5 }[third]) / 6;
    await this.pageText.tap({ position: { x, y: height / 3 } });
  }

  /** Drags from the middle of `target`, and leaves the finger down. */
  async drag(target: Locator, distance: number): Promise<void> {
    const { x, y } = await centreOf(target);
    await this.finger.down({ x, y });
    await this.finger.moveTo({ x: x + distance, y });
  }

  async swipe(target: Locator, distance: number): Promise<void> {
    await this.drag(target, distance);
    await this.finger.up();
  }

  /** Holds `target` down until the button that it brings up is there. */
  async longPress(target: Locator, offered: string): Promise<void> {
    await this.finger.down(await centreOf(target));
    await expect(this.button(offered)).toBeVisible();
    await this.finger.up();
  }

  async chooseFromMenu(name: string): Promise<void> {
    await this.tap('centre');
    await this.button(name).tap();
  }

  async askForPage(typed: string): Promise<void> {
    await this.tap('centre');
    await this.page.getByRole('textbox', { name: 'Go to page' }).fill(typed);
    await this.button('Go').tap();
  }

  async goToPage(number: number): Promise<void> {
    await this.askForPage(String(number));
    await this.expectPage(number);
  }

  async addBookmark(): Promise<void> {
    await this.chooseFromMenu('Add bookmark');
    await expect(this.button('Bookmarked')).toBeVisible();
    await this.button('Close menu').tap();
  }

  async leaveBook(): Promise<void> {
    await this.chooseFromMenu('Back');
    await expect(this.pageText).toBeHidden();
  }

  /** Goes to Settings from the Reader, and comes back. */
  async inSettings(change: () => Promise<unknown>): Promise<void> {
    await this.chooseFromMenu('Settings');
    await change();
    await this.button('Back').tap();
    await expect(this.pageText).toBeVisible();
  }

  async choose(setting: string, choice: string): Promise<void> {
    await this.page.getByRole('radiogroup', { name: setting }).getByRole('radio', { name: choice }).tap();
  }

  async toggle(...settings: string[]): Promise<void> {
    for (const name of settings) await this.page.getByRole('switch', { name, exact: true }).tap();
  }

  async slide(name: string, value: number): Promise<void> {
    await this.page.getByRole('slider', { name, exact: true }).fill(String(value));
  }

  /** Waits until the place has reached the browser's storage, as it does shortly after each turn. */
  async expectPlaceStored(pageNumber: number): Promise<void> {
    const stored = () =>
      this.page.evaluate(async () => {
        const resultOf = (query) => new Promise((resolve) => (query.onsuccess = () => resolve(query.result)));
        const records = await resultOf(indexedDB.open('vertical-text-book-reader-records'));
        const values = await resultOf(records.transaction('values').objectStore('values').getAll());
        records.close();
        return values.join();
      });
    await expect.poll(stored).toMatch(new RegExp(`"lastPage":${pageNumber}\\b`));
  }

  /** What is on the screen between the header and the footer, once it has stopped changing. */
  async ink(): Promise<Ink> {
    const { width, height } = this.page.viewportSize()!;
    const shoot = () => this.page.screenshot({ clip: { x: 0, y: BAND, width, height: height - 2 * BAND } });
    let [before, now] = [Buffer.alloc(0), await shoot()];
    while (!now.equals(before)) [before, now] = [now, await shoot()];
    return new Ink(now);
  }

  /** Looks again until `check` passes, because the canvas may be a frame behind the page's text. */
  async expectInk(check: (ink: Ink) => void): Promise<Ink> {
    let ink: Ink;
    await expect(async () => check((ink = await this.ink()))).toPass({ timeout: 30_000 });
    return ink!;
  }

  /** The page on the canvas, which is not blank, and holds `lines` lines if that is given. */
  async paintedPage(lines?: number): Promise<Ink> {
    return this.expectInk((ink) => {
      if (lines === undefined) expect(ink.bounds()).not.toBeNull();
      else expect(ink.lines()).toHaveLength(lines);
    });
  }

  async expectSamePixels(earlier: Ink): Promise<void> {
    await this.expectInk((ink) => expect(ink.isSameAs(earlier), 'the same pixels as before').toBe(true));
  }

  async expectOtherPixels(earlier: Ink): Promise<Ink> {
    return this.expectInk((ink) => {
      expect(ink.bounds()).not.toBeNull();
      expect(ink.isSameAs(earlier), 'the same pixels as before').toBe(false);
    });
  }
}
