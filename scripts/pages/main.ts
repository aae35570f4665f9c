// Opens files as the app does and prints their pages as JSON, one line a file.
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Book } from '../../engine/book/book';
import { describePart, describeWork } from '../../engine/book/describeText';
import { Pagination } from '../../engine/book/pagination';
import { Pacer } from '../../engine/pacing';
import { Refusal } from '../../engine/refusal';
import { choicesIn } from '../../engine/source/fileSet';
import { translate } from '../../lib/i18n/translate';
import { PagePainter } from '../../paint/pagePainter';
import { PictureCache } from '../../paint/pictureCache';
import { paintPng, preparePage, startHeadless, type Headless } from './headless';
import { headingsJson, matchesJson } from './listsJson';
import { noteMessage, refusalJson } from './messages';
import { openFile } from './openFile';
import { readOptions, USAGE, type DumpOptions } from './options';
import { pageJson } from './pageJson';

const PNG_SCALE = 2;

/** A long work's pages would not fit in memory as JSON, so they are printed as they come. */
async function print(text: string): Promise<void> {
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
}

async function printPages(
  { finder }: Pagination,
  { skia, typefaces }: Headless,
  options: DumpOptions,
): Promise<void> {
  const { pngFolder, onlyPage, settings, screen } = options;
  const pictures = new PictureCache(skia, new Pacer());
  const painter = new PagePainter(skia, typefaces, pictures, settings);
  for (let number = 1; number <= finder.index.totalPages!; number++) {
    const { page } = await finder.holding(finder.index.starts[number - 1] ?? 0);
    await pictures.prepare(page.pictures.map(({ file }) => file));
    await print((number > 1 ? ',' : '') + JSON.stringify(pageJson(page, pictures)));
    if (!pngFolder || (onlyPage ?? number) !== number) continue;
    await preparePage(painter, page);
    mkdirSync(pngFolder, { recursive: true });
    writeFileSync(join(pngFolder, `${number}.png`), paintPng(skia, painter, page, screen, PNG_SCALE));
  }
  pictures.dispose();
}

async function printFile(path: string, headless: Headless, options: DumpOptions): Promise<void> {
  const { settings, geometry, entry, query } = options;
  const opened = await openFile(path, { entry, sequenceMode: settings.sequenceMode });
  const entries = opened.set.archive ? choicesIn(opened.set).map(({ name }) => name) : undefined;
  if (opened.kind === 'contents') return print(JSON.stringify({ entries }));

  const { parts, openedIndex, set, warning } = opened;
  const pacer = new Pacer();
  await opened.verify(pacer);
  // A chapter that is empty or no text is refused when it is the one asked for, though its sequence would open.
  await describePart(parts[openedIndex], settings.encodingMode, pacer);
  const description = await describeWork(parts, set.name, settings.encodingMode, pacer);

  const notes = warning ? [translate('en', `note.${warning}`)] : [];
  const { canDraw, measure } = headless.typefaces;
  const book = new Book(parts, {
    ...settings,
    pacer,
    canDraw,
    onNote: (note) => notes.push(noteMessage(note)),
  });
  const pagination = new Pagination(book, { geometry, measure, fontKey: settings.fontId });
  await pagination.count();
  const summary = JSON.stringify({
    entries,
    ...description,
    notes,
    charsPerLine: geometry.charsPerLine,
    linesPerPage: geometry.linesPerPage,
    ...headingsJson(pagination),
    found: query === undefined ? undefined : await matchesJson(book, pagination, query),
  });
  await print(`${summary.slice(0, -1)},"pages":[`);
  await printPages(pagination, headless, options);
  await print(']}');
}

async function main(): Promise<void> {
  let options;
  try {
    options = readOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
  const headless = await startHeadless();
  for (const file of options.files) {
    await printFile(file, headless, options).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      process.exitCode = 1;
      return print(JSON.stringify(refusalJson(error)));
    });
    await print('\n');
  }
}

void main();
